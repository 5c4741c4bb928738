import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Card, Inset } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { Caption, Label, Text } from '@/components/Text';
import { leavesBookingsBehind } from '@/domain/measurements/activeBookings';
import { describeTaking } from '@/domain/measurements/format';
import { latestSetsByWearer } from '@/domain/measurements/history';
import { namedAsToday, type Subject } from '@/domain/measurements/sets';
import type { Customer, MeasurementSet } from '@/domain/schema/records';
import { requireRecord } from '@/domain/shop/lookup';
import { useShop, useStores } from '@/hooks/useStores';

import { ChooseGarmentDialog } from './ChooseGarmentDialog';
import { FigureGrid } from './FigureGrid';
import { HistoryDialog } from './HistoryDialog';
import { SetSheet } from './SetSheet';
import { UpdateBookingsDialog } from './UpdateBookingsDialog';

type Step =
  | { name: 'garment' }
  | { name: 'sheet'; subject: Subject; saved?: MeasurementSet }
  | { name: 'history' | 'bookings'; subject: Subject };

interface LatestSetProps {
  set: MeasurementSet;
  person: string;
  onStep: (step: Step) => void;
}

function LatestSet({ set, person, onStep }: LatestSetProps): ReactElement {
  const { customerId, garmentTypeId, wearer } = set;
  const subject = { customerId, garmentTypeId, wearer };
  const type = requireRecord(useShop(), 'garmentTypes', garmentTypeId);
  const which = `${type.name} for ${person}`;
  return (
    <Inset>
      <Row spread wrap>
        <Text as="strong">{type.name}</Text>
        <Caption>{describeTaking(set)}</Caption>
      </Row>
      <FigureGrid {...namedAsToday(set, type)} />
      <ButtonRow>
        <Button
          kind="bare"
          title="History"
          label={`History: ${which}`}
          onPress={() => onStep({ name: 'history', subject })}
        />
        <Button
          kind="bare"
          title="Measure again"
          label={`Measure again: ${which}`}
          onPress={() => onStep({ name: 'sheet', subject })}
        />
      </ButtonRow>
    </Inset>
  );
}

/** The latest sets of a customer and their family, and the way to every other. */
export function MeasurementsCard({ customer }: { customer: Customer }): ReactElement {
  const shop = useShop();
  const stores = useStores();
  const [step, setStep] = useState<Step>();
  const close = (): void => setStep(undefined);

  function afterSave(id: string): void {
    const after = stores.shop.getState().shop;
    const set = requireRecord(after, 'measurementSets', id);
    setStep(leavesBookingsBehind(after, set) ? { name: 'bookings', subject: set } : undefined);
  }

  function dialogFor(current: Step): ReactElement {
    if (current.name === 'garment') {
      const measure = (garmentTypeId: string): void =>
        setStep({ name: 'sheet', subject: { customerId: customer.id, garmentTypeId } });
      return <ChooseGarmentDialog onChoose={measure} onClose={close} />;
    }
    const { subject } = current;
    const shared = {
      subject,
      type: requireRecord(shop, 'garmentTypes', subject.garmentTypeId),
      onClose: close,
    };
    switch (current.name) {
      case 'sheet':
        return <SetSheet {...shared} saved={current.saved} onSaved={afterSave} />;
      case 'history':
        return (
          <HistoryDialog
            {...shared}
            onCorrect={(saved) => setStep({ name: 'sheet', subject, saved })}
          />
        );
      case 'bookings':
        return <UpdateBookingsDialog subject={subject} onClose={close} />;
    }
  }

  return (
    <Card title="Measurements">
      {latestSetsByWearer(shop, customer.id).map(({ wearer, sets }) => (
        <Column key={wearer} gap="close">
          <Label>{wearer || customer.name}</Label>
          {sets.map((set) => (
            <LatestSet key={set.id} set={set} person={wearer || customer.name} onStep={setStep} />
          ))}
        </Column>
      ))}
      <Button
        kind="outlined"
        icon="measure"
        title="Take measurements"
        onPress={() => setStep({ name: 'garment' })}
      />
      {step && dialogFor(step)}
    </Card>
  );
}
