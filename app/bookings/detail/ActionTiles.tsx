import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EdgeCard } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { isActive } from '@/domain/bookings/status';
import type { Booking } from '@/domain/schema/records';
import { size, space } from '@/theme/measures';

import { useRoutes } from '../../routes';

interface TileProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

function Tile({ icon, title, onPress }: TileProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.tile}>
      <Column gap="tight" style={styles.content}>
        <Icon name={icon} tone="bronze" />
        <Text as="small">{title}</Text>
      </Column>
    </Tappable>
  );
}

interface Props {
  booking: Booking;
  onHandOver: () => void;
}

/** What can be done with a booking, in one quiet row. It wraps when the text is large. */
export function ActionTiles({ booking: { id, status }, onHandOver }: Props): ReactElement {
  const routes = useRoutes();
  const openPaper = (kind: 'slip' | 'ticket') => (): void =>
    routes.navigate('Paper', { kind, bookingId: id });
  return (
    <EdgeCard>
      <Row wrap style={styles.tiles}>
        <Tile icon="slip" title="Slip" onPress={openPaper('slip')} />
        <Tile icon="garments" title="Job ticket" onPress={openPaper('ticket')} />
        <Tile icon="edit" title="Edit" onPress={() => routes.navigate('EditBooking', { id })} />
        <Tile
          icon="repeat"
          title="Book again"
          onPress={() => routes.navigate('NewBooking', { repeatOf: id })}
        />
        {isActive(status) && <Tile icon="handOver" title="Hand over" onPress={onHandOver} />}
      </Row>
    </EdgeCard>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 0, paddingHorizontal: space.tight },
  tile: {
    flexGrow: 1,
    minWidth: size.target,
    paddingHorizontal: space.tight,
    paddingVertical: space.between,
  },
  content: { alignItems: 'center' },
});
