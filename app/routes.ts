import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { BookingFilter } from '@/domain/bookings/queries';

export type Routes = {
  Home: undefined;
  Bookings: { filter: BookingFilter } | undefined;
  Booking: { id: string };
  NewBooking: { customerId?: string; repeatOf?: string; resumeDraft?: boolean } | undefined;
  EditBooking: { id: string; itemId?: string };
  Customers: { owing: 'handedOver' | 'all' } | undefined;
  Customer: { id: string };
  CustomerEditor: { id: string } | undefined;
  DayBook: { day: string } | undefined;
  Paper:
    | { kind: 'slip' | 'ticket' | 'ready'; bookingId: string }
    | { kind: 'reminder'; customerId: string }
    | { kind: 'openOrders' };
  Garments: undefined;
  Products: { lowOnly: boolean } | undefined;
  Product: { id: string };
  ProductEditor: { id: string } | undefined;
  PriceLists: undefined;
  Settings: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useRoutes(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
