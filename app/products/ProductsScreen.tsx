import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { OpenerCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { Row } from '@/components/layout';
import { LowStockPill } from '@/components/Pill';
import { RecordList } from '@/components/RecordList';
import { Caption, Text } from '@/components/Text';
import type { Product } from '@/domain/schema/records';
import { formatStock, isLowStock, productKind, productsByName } from '@/domain/stock/products';
import { countOf } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useShop } from '@/hooks/useStores';

import { useRoutes, type RouteProps } from '../routes';
import { PushedScreen } from '../shared/PushedScreen';

const FILTERS = [
  { value: 'all', title: 'All' },
  { value: 'low', title: 'Low stock only' },
];

function ProductRow({ product }: { product: Product }): ReactElement {
  const routes = useRoutes();
  const { id, name, onHand, unit } = product;
  const level = `${formatStock(onHand, unit)} on hand`;
  const isLow = isLowStock(product);
  return (
    <OpenerCard
      label={joinPresent([name, isLow && 'Low stock', productKind(product), level], ', ')}
      onPress={() => routes.navigate('Product', { id })}
    >
      <Row spread wrap>
        <Text as="strong">{name}</Text>
        {isLow && <LowStockPill />}
      </Row>
      <Row spread wrap>
        <Caption>{productKind(product)}</Caption>
        <Text as="amount">{level}</Text>
      </Row>
    </OpenerCard>
  );
}

export function ProductsScreen({ route, navigation }: RouteProps<'Products'>): ReactElement {
  const all = productsByName(useShop().products);
  const [filter, setFilter] = useState(route.params?.lowOnly ? 'low' : 'all');
  const shown = filter === 'low' ? all.filter(isLowStock) : all;
  return (
    <PushedScreen
      title="Products"
      subtitle={countOf(shown.length, 'product')}
      controls={<FilterChips options={FILTERS} value={filter} onChange={setFilter} />}
      footer={
        <Button
          icon="add"
          title="Add product"
          onPress={() => navigation.navigate('ProductEditor')}
        />
      }
    >
      <RecordList
        entries={shown}
        view={filter}
        renderRow={(product) => <ProductRow product={product} />}
        empty={
          all.length === 0 ? (
            <EmptyState
              icon="products"
              title="No products yet"
              line="Add the fabric, buttons and thread that you keep."
            />
          ) : (
            <EmptyState
              icon="chosen"
              title="Nothing is low"
              line="Every product is above its reorder level."
            />
          )
        }
      />
    </PushedScreen>
  );
}
