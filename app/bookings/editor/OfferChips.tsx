import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/layout';
import { SearchBox } from '@/components/SearchBox';
import { Caption } from '@/components/Text';
import { offersNamed } from '@/domain/editor/offers';
import { groupDigits } from '@/domain/values/format';

/** Past this many, a chip is quicker to search for than to spot, and each one slows every tap. */
const MOST_CHIPS = 16;
const MOST_FOUND = 30;

interface Offer {
  id: string;
  name: string;
}

interface Props<Entry> {
  label: string;
  /** Names the chip and the dialog that reach the rest of a long list. */
  more: string;
  offers: readonly Entry[];
  chosen: readonly string[];
  titleOf: (offer: Entry) => string;
  onChoose: (id: string) => void;
  /** The chips that follow the offers. */
  children: ReactNode;
}

function OfferSearch<Entry extends Offer>(props: Props<Entry>): ReactElement {
  const { offers, chosen, titleOf, onChoose } = props;
  const [query, setQuery] = useState('');
  const found = offersNamed(offers, query);
  return (
    <>
      <SearchBox label="Search by name" hint="Name" value={query} onChange={setQuery} />
      <Row wrap>
        {found.slice(0, MOST_FOUND).map((offer) => (
          <Chip
            key={offer.id}
            title={titleOf(offer)}
            selected={chosen.includes(offer.id)}
            onPress={() => onChoose(offer.id)}
          />
        ))}
      </Row>
      {found.length === 0 && <Caption>Nothing has that name. Try a part of it.</Caption>}
      {found.length > MOST_FOUND && (
        <Caption>{`${groupDigits(found.length - MOST_FOUND)} more. Type part of the name.`}</Caption>
      )}
    </>
  );
}

/** The first of a shop's types, packages or services, with those that are chosen. */
export function OfferChips<Entry extends Offer>(props: Props<Entry>): ReactElement {
  const { label, more, offers, chosen, titleOf, onChoose, children } = props;
  const [searching, setSearching] = useState(false);
  const close = (): void => setSearching(false);
  const shown = offers.filter(({ id }, position) => position < MOST_CHIPS || chosen.includes(id));
  return (
    <Row wrap role="group" aria-label={label}>
      {shown.map((offer) => (
        <Chip
          key={offer.id}
          title={titleOf(offer)}
          selected={chosen.includes(offer.id)}
          onPress={() => onChoose(offer.id)}
        />
      ))}
      {shown.length < offers.length && (
        <Chip icon="search" title={more} onPress={() => setSearching(true)} />
      )}
      {children}
      {searching && (
        <Dialog
          title={more}
          onDismiss={close}
          actions={<Button kind="secondary" title="Close" onPress={close} />}
        >
          <OfferSearch
            {...props}
            onChoose={(id) => {
              onChoose(id);
              close();
            }}
          />
        </Dialog>
      )}
    </Row>
  );
}
