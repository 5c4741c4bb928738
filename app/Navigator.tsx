import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useFollowToday, useWarmIndexes } from '@/hooks/useBackgroundWork';
import { useStores } from '@/hooks/useStores';
import { navigationTheme } from '@/theme/libraryThemes';

import { BookingsScreen } from './bookings/BookingsScreen';
import { BookingScreen } from './bookings/detail/BookingScreen';
import { EditBookingScreen } from './bookings/editor/EditBookingScreen';
import { NewBookingScreen } from './bookings/editor/NewBookingScreen';
import { CustomerEditorScreen } from './customers/CustomerEditorScreen';
import { CustomerScreen } from './customers/CustomerScreen';
import { CustomersScreen } from './customers/CustomersScreen';
import { GarmentsScreen } from './garments/GarmentsScreen';
import { HomeScreen } from './home/HomeScreen';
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

export function Navigator(): ReactElement {
  const { shop } = useStores();
  useFollowToday();
  useWarmIndexes();
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={KEEP_PAGE_TITLE}
      onStateChange={shop.refreshToday}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={frozenOffScreen}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Bookings" component={BookingsScreen} />
        <Stack.Screen name="Booking" component={BookingScreen} />
        <Stack.Screen name="NewBooking" component={NewBookingScreen} />
        <Stack.Screen name="EditBooking" component={EditBookingScreen} />
        <Stack.Screen name="Customers" component={CustomersScreen} />
        <Stack.Screen name="Customer" component={CustomerScreen} />
        <Stack.Screen name="CustomerEditor" component={CustomerEditorScreen} />
        <Stack.Screen name="Garments" component={GarmentsScreen} />
        <Stack.Screen name="Products" component={ProductsScreen} />
        <Stack.Screen name="Product" component={ProductScreen} />
        <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
        <Stack.Screen name="PriceLists" component={PriceListsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
