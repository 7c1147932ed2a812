import type { ReactElement } from 'react';

import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

interface MenuItem extends Pick<ListRowProps, 'title' | 'icon' | 'isDestructive'> {
  isHidden?: boolean;
  onPress(): void;
}

/** A list of actions that closes when one is chosen. */
export function MenuSheet({ items, ...sheetProps }: SheetProps & { items: MenuItem[] }): ReactElement {
  function selectItem(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {items
          .filter((item) => !item.isHidden)
          .map((item) => (
            <ListRow key={item.title} {...item} trailing={false} onPress={() => selectItem(item)} />
          ))}
      </ListGroup>
    </Sheet>
  );
}
