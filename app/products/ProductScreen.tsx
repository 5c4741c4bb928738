import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Divider, Row } from '@/components/layout';
import { LowStockPill } from '@/components/Pill';
import { RecordList } from '@/components/RecordList';
import { Caption, Heading, Text } from '@/components/Text';
import type { Product, StockEntry } from '@/domain/schema/records';
import { findRecord } from '@/domain/shop/lookup';
import { historyOf } from '@/domain/stock/entries';
import { deleteProduct, formatStock, isLowStock, productKind } from '@/domain/stock/products';
import { countOf } from '@/domain/values/format';
import { useShop } from '@/hooks/useStores';

import type { RouteProps } from '../routes';
import { StockEntryDialog } from './StockEntryDialog';
import { StockEntryRow } from './StockEntryRow';
import { ConfirmChange } from '../shared/ConfirmChange';
import { DeletedScreen, PushedScreen } from '../shared/PushedScreen';
import { RecordHeader } from '../shared/RecordHeader';
import { useEditing } from '../shared/useEditing';

function ProductCard({ product }: { product: Product }): ReactElement {
  const { name, onHand, reorderLevel, unit, notes } = product;
  return (
    <Card>
      <Heading as="pageTitle">{name}</Heading>
      <Row spread wrap>
        <Caption>{productKind(product)}</Caption>
        {isLowStock(product) && <LowStockPill />}
      </Row>
      {notes !== undefined && <Text>{notes}</Text>}
      <Divider />
      <Figure large label="On hand" value={formatStock(onHand, unit)} />
      <Figure label="Reorder level" value={formatStock(reorderLevel, unit)} />
    </Card>
  );
}

export function ProductScreen({ route, navigation }: RouteProps<'Product'>): ReactElement {
  const { id } = route.params;
  const shop = useShop();
  const product = findRecord(shop, 'products', id);
  const editing = useEditing<StockEntry>();
  const [deleting, setDeleting] = useState(false);
  const newestFirst = useMemo(
    () =>
      historyOf(shop.stockEntries, id)
        .map((step) => ({ ...step, id: step.entry.id }))
        .reverse(),
    [shop.stockEntries, id],
  );
  if (!product) return <DeletedScreen title="This product has been deleted" />;

  return (
    <PushedScreen
      title="Product"
      subtitle={product.name}
      footer={<Button icon="add" title="Add stock entry" onPress={editing.add} />}
    >
      <RecordList
        entries={newestFirst}
        renderRow={({ entry, level }) => (
          <StockEntryRow entry={entry} level={level} unit={product.unit} onEdit={editing.edit} />
        )}
        header={
          <RecordHeader
            card={<ProductCard product={product} />}
            onEdit={() => navigation.navigate('ProductEditor', { id })}
            onDelete={() => setDeleting(true)}
          >
            <Heading>Stock entries</Heading>
          </RecordHeader>
        }
        empty={<Caption>None yet. Add what you have as the first entry.</Caption>}
      />
      {editing.open && (
        <StockEntryDialog product={product} saved={editing.open.saved} onClose={editing.close} />
      )}
      {deleting && (
        <ConfirmChange
          title="Delete this product?"
          message={`This removes ${product.name} and its ${countOf(newestFirst.length, 'stock entry', 'stock entries')}. It cannot be undone.`}
          yes="Delete"
          no="Keep it"
          change={deleteProduct(id)}
          confirmation="Product deleted"
          onDone={() => navigation.goBack()}
          onClose={() => setDeleting(false)}
        />
      )}
    </PushedScreen>
  );
}
