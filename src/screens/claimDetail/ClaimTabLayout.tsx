import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import { ListScreen, type ListScreenProps } from '../../components/ListScreen';
import { UndoBar } from './UndoBar';

type ClaimTabHeaders = Pick<
  ListScreenProps<unknown>,
  'header' | 'headerOffsetRef' | 'stickyHeader'
>;

export const ClaimTabHeadersContext = createContext<ClaimTabHeaders>({});

/** A tab of Claim detail that is a list. The claim's header scrolls away and the tab bar stays. */
export function ClaimTabList<Item>({
  footer,
  ...listProps
}: Omit<ListScreenProps<Item>, keyof ClaimTabHeaders>): ReactElement {
  return (
    <ListScreen
      {...useContext(ClaimTabHeadersContext)}
      {...listProps}
      footer={
        <>
          <UndoBar />
          {footer}
        </>
      }
    />
  );
}

/** A tab of Claim detail whose content is short enough to render at once. */
export function ClaimTabLayout({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  return (
    <ClaimTabList
      items={[]}
      getItemKey={String}
      renderItem={() => <></>}
      afterItems={children}
      footer={footer}
    />
  );
}
