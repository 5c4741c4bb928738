import { useState, type ReactElement } from 'react';

import { Tabs } from '@/components/Tabs';

import { GarmentTypes } from './GarmentTypes';
import { Register } from './Register';

const TABS = [
  { value: 'register', title: 'Register' },
  { value: 'types', title: 'Garment types' },
] as const;

export function GarmentsScreen(): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('register');
  const tabs = <Tabs options={TABS} value={tab} onChange={setTab} />;
  return tab === 'register' ? <Register tabs={tabs} /> : <GarmentTypes tabs={tabs} />;
}
