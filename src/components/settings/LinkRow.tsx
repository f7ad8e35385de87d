import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '../ListRow';

interface LinkRowProps extends Omit<ListRowProps, 'onPress'> {
  href: Href;
}

export function LinkRow({ href, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <ListRow trailingIcon="chevron-right" onPress={() => router.navigate(href)} {...rowProps} />
  );
}
