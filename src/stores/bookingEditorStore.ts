import { zodResolver } from '@hookform/resolvers/zod';
import { createFormControl } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isCustomisation } from '@/domain/editor/customisations';
import { estimateOf, type Estimate } from '@/domain/editor/estimate';
import { needsOldBook } from '@/domain/editor/oldBook';
import { bookingFormSchema } from '@/domain/editor/problems';
import { bookingInEdit, type BookingValues, type ItemValues } from '@/domain/editor/values';

import type { AppStores } from './appStores';

export type BookingForm = ReturnType<typeof createFormControl<BookingValues>>;

export interface BookingEditorState {
  estimate: Estimate;
  hasChanges: boolean;
  /** The one item whose fields are showing. */
  openItemId: string | undefined;
  customisationsOpen: boolean;
  /** The item to scroll to, since the user has just asked for it. */
  itemToShow: string | undefined;
  oldBookOpen: boolean;
}

/** One open editor. The form owns the values, so a keystroke redraws its field and not the editor. */
export interface BookingEditorStore extends StoreApi<BookingEditorState> {
  form: BookingForm;
  schema: ReturnType<typeof bookingFormSchema>;
  bookingId: string;
  isNew: boolean;
  /** A blank id goes back to the search field. */
  chooseCustomer: (id: string) => void;
  /** Changes several fields of an item at once, as a tap on a chip does. */
  changeItem: (position: number, change: (item: ItemValues) => ItemValues) => void;
  openItem: (id: string | undefined, how: { show: boolean }) => void;
  showCustomisations: (open: boolean) => void;
  showOldBook: () => void;
  /** Opens whatever is folded around a field, such as "items.3.collar". */
  unfold: (field: string) => void;
  /** Keeps the estimate and the draft up with the form. Returns the function that stops this. */
  follow: () => () => void;
  /** After Save or Discard: nothing more goes into the draft. */
  finish: () => void;
}

export interface EditorOpening {
  values: BookingValues;
  /** For an edit, the booking as it is saved. It differs from `values` in a resumed draft. */
  opened?: BookingValues;
  /** A resumed draft is unsaved work from its first moment. */
  resumed?: boolean;
  fromOldBook?: boolean;
  openItemId?: string;
}

export function createBookingEditorStore(
  { shop, draft }: AppStores,
  opening: EditorOpening,
): BookingEditorStore {
  const { values, opened, resumed = false, fromOldBook = false } = opening;
  const first = shop.getState();
  const schema = bookingFormSchema(shop.getState);
  const form = createFormControl<BookingValues>({
    defaultValues: values,
    resolver: zodResolver(schema),
    mode: 'onTouched',
    shouldFocusError: false,
  });
  const store = createStore<BookingEditorState>(() => ({
    estimate: estimateOf(values, first.shop),
    hasChanges: resumed,
    openItemId: opening.openItemId ?? (values.items.length === 1 ? values.items[0]?.id : undefined),
    customisationsOpen: false,
    itemToShow: opening.openItemId,
    oldBookOpen:
      fromOldBook || needsOldBook(values, bookingInEdit(values, first.shop), first.today),
  }));
  const asOpened = JSON.stringify(values);
  let counted = { json: asOpened, shop: first.shop };
  let finished = false;

  function update(): void {
    if (finished) return;
    const current = form.getValues();
    const json = JSON.stringify(current);
    const records = shop.getState().shop;
    // The form also calls back for focus and errors, and more than once for a key.
    if (json === counted.json && records === counted.shop) return;
    counted = { json, shop: records };
    const hasChanges = resumed || json !== asOpened;
    const before = store.getState().estimate;
    const estimate = estimateOf(current, records);
    store.setState({ estimate, hasChanges });
    // Any line can take the total below the discount, and the message names both.
    if (estimate.discountProblem !== before.discountProblem) void form.trigger('discount');
    // The form changes its values in place, so the draft takes a copy.
    if (hasChanges) draft.keep({ values: JSON.parse(json), opened });
    else draft.drop(values.id);
  }

  return {
    ...store,
    form,
    schema,
    bookingId: values.id,
    isNew: !values.isEdit,
    chooseCustomer: (id) => {
      form.setValue('customerId', id);
      form.clearErrors(['customerQuery', 'newCustomer']);
    },
    changeItem: (position, change) => {
      const before = { ...form.getValues(`items.${position}`) };
      const after = change(before);
      for (const field of Object.keys(after) as (keyof ItemValues)[]) {
        if (after[field] === before[field]) continue;
        form.setValue(`items.${position}.${field}`, after[field]);
        form.clearErrors(`items.${position}.${field}`);
      }
    },
    openItem: (id, { show }) =>
      store.setState({
        openItemId: id,
        customisationsOpen: false,
        itemToShow: show ? id : undefined,
      }),
    showCustomisations: (customisationsOpen) => store.setState({ customisationsOpen }),
    showOldBook: () => store.setState({ oldBookOpen: true }),
    unfold: (field) => {
      const [list, position, name = ''] = field.split('.');
      if (list !== 'items') return;
      const openItemId = form.getValues('items')[Number(position)]?.id;
      store.setState({
        openItemId,
        customisationsOpen: isCustomisation(name),
        itemToShow: undefined,
      });
    },
    follow: () => {
      const stops = [
        form.subscribe({ formState: { values: true }, callback: update }),
        shop.subscribe(update),
      ];
      return () => stops.forEach((stop) => stop());
    },
    finish: () => {
      finished = true;
      draft.drop(values.id);
    },
  };
}
