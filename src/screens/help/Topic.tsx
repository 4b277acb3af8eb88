import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text } from '../../components/kit';
import { colors } from '../../theme';

interface Props {
  icon: string;
  title: string;
  text: string;
  children?: ReactNode;
}

export function Topic({ icon, title, text, children }: Props): ReactElement {
  return (
    <Card>
      <Row>
        <Icon name={icon} color={colors.cream} />
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text>{text}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
