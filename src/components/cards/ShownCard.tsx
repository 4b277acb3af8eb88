import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Role, Size, Team } from '../../data/types';
import { forTable } from '../../services/words';
import { BlankBack } from './CardBack';
import { CardStage } from './CardStage';
import { cardShape } from './measures';
import { PlayingCard, type PlayingCardProps } from './PlayingCard';
import { TurningCard } from './TurningCard';

interface Props extends Pick<PlayingCardProps, 'icon' | 'title' | 'caption'> {
  lead: string;
  detail?: string;
  /** A face of your own, given the room inside the frame. */
  children?: (room: Size) => ReactNode;
}

/** For `HoldToShow`: a card that turns face up, with words above and below. */
export function ShownCard({ lead, detail, children, ...face }: Props): ReactElement {
  return (
    <CardStage lead={lead} below={detail}>
      {(width) => (
        <TurningCard faceUp width={width} Back={BlankBack}>
          <PlayingCard width={width} tint="secret" {...face} style={children && styles.centered}>
            {children?.({ width: width * 0.8, height: cardShape(width).height - width * 0.2 })}
          </PlayingCard>
        </TurningCard>
      )}
    </CardStage>
  );
}

interface OwnProps extends Partial<Pick<Props, 'lead' | 'detail'>> {
  name: string;
  role: Role;
  /** The side that they are on, if not the card's. */
  team?: Team;
}

/** For `HoldToShow`: a player's own card, with their side and what it does. */
export function OwnCard({ name, role, team = role.team, lead, detail }: OwnProps): ReactElement {
  const { t, roleName, roleDescription } = forTable;
  return (
    <ShownCard
      lead={lead ?? t('show.yourCard', { name })}
      icon={role.icon}
      title={roleName(role)}
      caption={t('show.side', { team })}
      detail={detail ?? roleDescription(role)}
    />
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
