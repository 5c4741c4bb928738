export const LIMITS = {
  /** One price or payment, in paise: ₹99,99,999.99. */
  money: 999_999_999,
  quantity: 99,
  fabricMetres: 50,
  stock: 1_000_000,
  items: 50,
  services: 50,
  payments: 200,
  /** Keeps one booking far below the largest value that Android can read back. */
  statusChanges: 2_000,
  bookingNumber: 999_999_999,
  currencySymbol: 8,
  name: 80,
  line: 120,
  address: 240,
  oldBillNumber: 20,
  measurementLabel: 30,
  measurementFields: 40,
  /** One measurement, in inches or centimetres. */
  length: 999,
  itemNotes: 500,
  notes: 2_000,
  backupMegabytes: 400,
} as const;
