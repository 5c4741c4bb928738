import type { PriceList } from '@/domain/prices/priceLists';

export const ANY_GARMENT = 'Any garment';

const PACKAGE_WORDS = {
  add: 'Add package',
  emptyTitle: 'No packages yet',
  emptyLine: 'A package is what you charge to stitch one garment.',
  newTitle: 'New package',
  editTitle: 'Edit package',
  save: 'Save package',
  saved: 'Package saved',
  sameName: 'Another package already has this name.',
  inUse:
    'Bookings use this package and keep their own price. It can be switched off but not deleted.',
  deletion: {
    button: 'Delete package',
    title: 'Delete this package?',
    confirmation: 'Package deleted',
  },
};

export const LIST_WORDS: Record<PriceList, typeof PACKAGE_WORDS> = {
  stitchingPackages: PACKAGE_WORDS,
  extraServices: {
    add: 'Add service',
    emptyTitle: 'No services yet',
    emptyLine: 'Services are extras, such as button fitting or an alteration.',
    newTitle: 'New service',
    editTitle: 'Edit service',
    save: 'Save service',
    saved: 'Service saved',
    sameName: 'Another service already has this name.',
    inUse:
      'Bookings use this service and keep their own price. It can be switched off but not deleted.',
    deletion: {
      button: 'Delete service',
      title: 'Delete this service?',
      confirmation: 'Service deleted',
    },
  },
};
