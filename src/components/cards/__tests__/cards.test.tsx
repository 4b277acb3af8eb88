import { render, screen } from '@testing-library/react-native';
import glyphs from '../../../assets/emblems/glyphs.json';
import { BUNDLED_ROLES, roleOf } from '../../../data/catalog';
import { RoleCard, TurningCard } from '..';

const HIDDEN_TOO = { includeHiddenElements: true };

const dealt = (roleId, faceUp) => (
  <TurningCard width={280} faceUp={faceUp}>
    <RoleCard role={roleOf(BUNDLED_ROLES, roleId)} width={280} tint="secret" />
  </TurningCard>
);

test('a card of a spread shows its emblem, name, weight and copies', () => {
  render(<RoleCard role={roleOf(BUNDLED_ROLES, 'werewolf')} width={83} showWeight count={2} />);
  expect(screen.root).toHaveTextContent(/Werewolf−6×2$/);
  expect(screen.getByText(String.fromCodePoint(glyphs['emblem:wolf-head']), HIDDEN_TOO)).toHaveStyle({
    fontFamily: 'Emblems',
  });
});

test('a card turned face down keeps nothing of its face', () => {
  render(dealt('seer', true));
  expect(screen.getByText('Seer')).toBeOnTheScreen();
  screen.rerender(dealt('seer', false));
  expect(screen.queryAllByText(/./, HIDDEN_TOO)).toEqual([]);
});
