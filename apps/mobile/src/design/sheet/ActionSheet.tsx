import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../Panel';
import { Sheet, type SheetProps } from './Sheet';
import { SheetRow, type SheetRowContent } from './SheetRow';

export interface SheetAction extends SheetRowContent {
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** Shows what the actions apply to. */
  header?: ReactNode;
  /** Falsy entries are skipped, so that an action can be conditional. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

/** A menu. Choosing an action closes the sheet, then calls the action. */
export function ActionSheet({ header, actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {header}
      {header ? <Divider /> : null}
      <View>
        {actions.map(
          action =>
            action && (
              <SheetRow
                key={action.label}
                {...action}
                onPress={() => {
                  sheetProps.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
