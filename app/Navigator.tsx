import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useFollowToday, useWarmIndexes } from '@/hooks/useBackgroundWork';
import { useHistory } from '@/hooks/useHistory';
import { useStores } from '@/hooks/useStores';
import { navigationTheme } from '@/theme/libraryThemes';

import { BookingsScreen } from './bookings/BookingsScreen';
import { BookingScreen } from './bookings/detail/BookingScreen';
import { EditBookingScreen } from './bookings/editor/EditBookingScreen';
import { NewBookingScreen } from './bookings/editor/NewBookingScreen';
import { UndoQuestion } from './bookings/UndoQuestion';
import { DayBookScreen } from './books/DayBookScreen';
import { CustomerEditorScreen } from './customers/CustomerEditorScreen';
import { CustomerScreen } from './customers/CustomerScreen';
import { CustomersScreen } from './customers/CustomersScreen';
import { GarmentsScreen } from './garments/GarmentsScreen';
import { behindHistoryGate } from './HistoryGate';
import { HomeScreen } from './home/HomeScreen';
import { PaperScreen } from './papers/PaperScreen';
import { PriceListsScreen } from './price-lists/PriceListsScreen';
import { ProductEditorScreen } from './products/ProductEditorScreen';
import { ProductScreen } from './products/ProductScreen';
import { ProductsScreen } from './products/ProductsScreen';
import type { Routes } from './routes';
import { SettingsScreen } from './settings/SettingsScreen';
import { frozenOffScreen } from './shared/offScreen';

const Stack = createNativeStackNavigator<Routes>();

const SCREEN_OPTIONS = { headerShown: false, animation: 'none', freezeOnBlur: true } as const;
const KEEP_PAGE_TITLE = { enabled: false };

/** `getComponent` leaves each screen's code unrun until the screen is first opened. */
export function Navigator(): ReactElement {
  const { shop } = useStores();
  useHistory();
  useFollowToday();
  useWarmIndexes();
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={KEEP_PAGE_TITLE}
      onStateChange={shop.refreshToday}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, children }) =>
          frozenOffScreen({ children: behindHistoryGate(route.name, children) })
        }
      >
        <Stack.Screen name="Home" getComponent={() => HomeScreen} />
        <Stack.Screen name="Bookings" getComponent={() => BookingsScreen} />
        <Stack.Screen name="Booking" getComponent={() => BookingScreen} />
        <Stack.Screen name="NewBooking" getComponent={() => NewBookingScreen} />
        <Stack.Screen name="EditBooking" getComponent={() => EditBookingScreen} />
        <Stack.Screen name="Paper" getComponent={() => PaperScreen} />
        <Stack.Screen name="Customers" getComponent={() => CustomersScreen} />
        <Stack.Screen name="Customer" getComponent={() => CustomerScreen} />
        <Stack.Screen name="CustomerEditor" getComponent={() => CustomerEditorScreen} />
        <Stack.Screen name="DayBook" getComponent={() => DayBookScreen} />
        <Stack.Screen name="Garments" getComponent={() => GarmentsScreen} />
        <Stack.Screen name="Products" getComponent={() => ProductsScreen} />
        <Stack.Screen name="Product" getComponent={() => ProductScreen} />
        <Stack.Screen name="ProductEditor" getComponent={() => ProductEditorScreen} />
        <Stack.Screen name="PriceLists" getComponent={() => PriceListsScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Stack.Navigator>
      <UndoQuestion />
    </NavigationContainer>
  );
}
