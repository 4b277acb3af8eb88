import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Row, Sheet, Tap, Text } from '../../components/kit';
import { RoleMedal } from '../../components/roles';
import { CUSTOM_EMBLEMS } from '../../data/emblems';
import type { Role } from '../../data/types';
import { t } from '../../services/words';
import { colors, radius, space, teamColors } from '../../theme';

interface Props {
  role: Pick<Role, 'icon' | 'team'>;
  onChange: (icon: string) => void;
}

export function IconField({ role, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);

  function choose(icon: string): void {
    onChange(icon);
    setOpen(false);
  }

  return (
    <>
      <Tap aria-label="Change icon" onPress={() => setOpen(true)} style={styles.field}>
        <Text variant="strong">Icon</Text>
        <RoleMedal role={role} />
        <View style={styles.pencil}>
          <Icon name="pencil" size={13} color={colors.ink} />
        </View>
      </Tap>
      <Sheet open={open} title="Pick an icon" onClose={() => setOpen(false)}>
        <Row wrap gap={0} role="radiogroup" aria-label="Icon">
          {CUSTOM_EMBLEMS.map(({ icon, label }) => (
            <View key={icon} style={styles.cell}>
              <IconButton
                role="radio"
                aria-checked={icon === role.icon}
                active={icon === role.icon}
                icon={icon}
                label={t(label)}
                color={teamColors[role.team]}
                onPress={() => choose(icon)}
              />
            </View>
          ))}
        </Row>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: space.xs },
  pencil: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.cream,
  },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: 6 },
});
