import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EdgeCard } from '@/components/Card';
import { Row } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Caption, Text } from '@/components/Text';
import { FILTER_LABELS, filterBookings, type BookingFilter } from '@/domain/bookings/queries';
import { useShop, useToday } from '@/hooks/useStores';
import { size, space } from '@/theme/measures';
import type { Tone } from '@/theme/palette';

import { useRoutes } from '../routes';

const TILES: { filter: BookingFilter; tone: Tone }[] = [
  { filter: 'DueToday', tone: 'amber' },
  { filter: 'Overdue', tone: 'red' },
  { filter: 'Active', tone: 'ink' },
  { filter: 'Booked', tone: 'ink' },
  { filter: 'InProgress', tone: 'bronze' },
  { filter: 'Ready', tone: 'green' },
];

export function CountTiles(): ReactElement {
  const shop = useShop();
  const today = useToday();
  const routes = useRoutes();
  return (
    <Row wrap style={styles.grid}>
      {TILES.map(({ filter, tone }) => {
        const count = filterBookings(shop, filter, today).length;
        return (
          <View key={filter} style={styles.cell}>
            <EdgeCard>
              <Tappable
                label={`${FILTER_LABELS[filter]}: ${count}`}
                onPress={() => routes.navigate('Bookings', { filter })}
                style={styles.tile}
              >
                <>
                  <Caption>{FILTER_LABELS[filter]}</Caption>
                  <Text as="figure" tone={count === 0 ? 'softInk' : tone}>
                    {count}
                  </Text>
                </>
              </Tappable>
            </EdgeCard>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', gap: 0, margin: -space.tight },
  // Three of one width to a row, and fewer where large text needs the room.
  cell: { flexGrow: 1, minWidth: '33.3%', padding: space.tight },
  tile: { minHeight: size.header, paddingHorizontal: space.between, paddingVertical: space.close },
});
