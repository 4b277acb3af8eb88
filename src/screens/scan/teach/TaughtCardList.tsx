import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, Notice, Row, RowsCard, Text } from '../../../components/kit';
import type { Role } from '../../../data/types';
import { codesTaughtAs } from '../../../engine/scan';
import { t } from '../../../services/words';
import { useTaughtCards } from '../../../stores/taughtCards';
import { colors, space } from '../../../theme';

interface Props {
  role: Role;
  onCorrect: (code: string) => void;
  onForget: (code: string) => void;
}

export function TaughtCardList({ role, onCorrect, onForget }: Props): ReactElement {
  const codes = codesTaughtAs(
    role.id,
    useTaughtCards((store) => store.cards),
  );
  return (
    <>
      <Notice tone="info" text={t('scan.teach.advice', { role })} />
      {codes.length > 0 && (
        <RowsCard>
          {codes.map((code, place) => (
            <Row key={code} style={styles.row}>
              <Icon name="qrcode" color={colors.cream} />
              <Text variant="strong" style={styles.name}>
                {t('scan.teach.card', { number: place + 1 })}
              </Text>
              <IconButton
                bare
                icon="pencil"
                label={t('scan.teach.correct', { number: place + 1 })}
                onPress={() => onCorrect(code)}
              />
              <IconButton
                bare
                icon="trash-can"
                label={t('scan.teach.forget', { number: place + 1 })}
                onPress={() => onForget(code)}
              />
            </Row>
          ))}
        </RowsCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.xs }, name: { flex: 1 } });
