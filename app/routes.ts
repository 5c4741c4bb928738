import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { BookingFilter } from '@/domain/bookings/queries';
import type { PaperRequest } from '@/domain/papers/request';

export type Routes = {
  Home: undefined;
  Bookings: { filter: BookingFilter } | undefined;
  Booking: { id: string };
  NewBooking: { customerId?: string; repeatOf?: string; draftId?: string } | undefined;
  EditBooking: { id: string; itemId?: string; resumeDraft?: boolean };
  Customers: { owing: 'handedOver' | 'all' } | undefined;
  Customer: { id: string };
  CustomerEditor: { id: string } | undefined;
  DayBook: { day: string } | undefined;
  Paper: PaperRequest;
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
