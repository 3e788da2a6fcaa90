import { useCallback, useState } from 'react';

export interface Disclosure {
  open(): void;
  /** Props for a sheet or dialog. */
  props: { isOpen: boolean; onClose(): void };
}

export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const onClose = useCallback(() => setIsOpen(false), []);
  return { open, props: { isOpen, onClose } };
}
