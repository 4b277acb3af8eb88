import type { ReactElement, ReactNode } from 'react';
import { EmptyState, Screen } from '../../components/kit';

interface Props {
  icon: string;
  title: string;
  message: string;
  /** The ways out. */
  children?: ReactNode;
}

export function TroubleScreen({ children, ...trouble }: Props): ReactElement {
  return (
    <Screen aboveHomeBar footer={children}>
      <EmptyState {...trouble} />
    </Screen>
  );
}
