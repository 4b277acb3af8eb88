import { act, render, screen } from '@testing-library/react-native';
import { Profiler, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Stepper, useGuardOnChange } from '..';
import { fakeFeedback } from '../../../../test/fakeFeedback';
import { click, tapAt, touch } from '../../../../test/fingers';
import { provideServices, type Services } from '../../../services';
import { TapGuard } from '../TapGuard';

provideServices(fakeFeedback() as unknown as Services);
jest.useFakeTimers();
jest
  .spyOn(View.prototype, 'getBoundingClientRect')
  .mockReturnValue({ x: 0, y: 0, width: 390, height: 60 } as DOMRect);

const button = (name: string) => screen.getByRole('button', { name });
const show = (parts: ReactElement) => render(parts, { wrapper: TapGuard });
const pass = (ms: number) => act(() => jest.advanceTimersByTime(ms));

function shield() {
  pass(20);
  const view = screen.UNSAFE_getAllByProps({ id: 'tap-shield' }).at(-1)!;
  const { width, transform } = StyleSheet.flatten(view.props.style) as {
    width: number;
    transform: [{ translateX: number }];
  };
  const left = transform[0].translateX;
  return left + width > 0 ? [left, left + width] : null;
}

let start = 0;
let pressed: string[];
beforeEach(() => {
  start += 60_000;
  pressed = [];
});

const BUTTONS = (
  <>
    {['Accuse', 'Eliminate', 'More', 'Pass'].map((label) => (
      <Button
        key={label}
        label={label}
        repeats={label === 'More'}
        cautious={label === 'Pass'}
        onPress={() => pressed.push(label)}
      />
    ))}
  </>
);

test.each([
  ['Accuse', 'Accuse', 120, 0, 1],
  ['Accuse', 'Eliminate', 200, 20, 1],
  ['Accuse', 'More', 120, 0, 1],
  ['More', 'Eliminate', 120, 0, 1],
  ['More', 'More', 60, 0, 2],
  ['Accuse', 'Eliminate', 60, 44, 2],
  ['Accuse', 'Accuse', 300, 0, 2],
  ['Accuse', 'Pass', 700, 0, 1],
  ['Accuse', 'Pass', 900, 0, 2],
  ['Accuse', 'Pass', 60, 44, 2],
  ['Pass', 'Pass', 300, 0, 2],
])('%s, then %s %i ms later and %i pt away: %i act', (first, second, later, away, acting) => {
  show(BUTTONS);
  tapAt(button(first), { at: start });
  tapAt(button(second), { at: start + later, x: 100 + away });
  expect(pressed).toEqual([first, second].slice(0, acting));
});

test('a second tap is known for one, however late a slow phone hears of it', () => {
  show(BUTTONS);
  tapAt(button('Accuse'), { at: start });
  pass(400);
  expect(touch(button('Eliminate'), { at: start + 150 })).toBeNull();
});

test('every press of a keyboard or a screen reader counts', () => {
  show(BUTTONS);
  tapAt(button('Accuse'), { at: start });
  click(button('Accuse'));
  click(button('Accuse'));
  expect(pressed).toHaveLength(3);
});

test('a shield covers the tapped spot for a moment, and redraws nothing under it', () => {
  const rendered = jest.fn();
  render(
    <TapGuard>
      <Profiler id="app" onRender={rendered}>
        {BUTTONS}
      </Profiler>
    </TapGuard>,
  );
  tapAt(button('Accuse'), { at: start });
  expect(shield()).toEqual([76, 124]);
  pass(300);
  expect(shield()).toBeNull();
  // The mount, and the button going down and up.
  expect(rendered).toHaveBeenCalledTimes(3);
});

test('buttons that change by themselves are shielded, and ones that a tap changed are not', () => {
  function Footer({ step }: { step: string }) {
    return <View ref={useGuardOnChange(step)}>{BUTTONS}</View>;
  }
  show(<Footer step="card" />);
  expect(shield()).toBeNull();
  screen.rerender(<Footer step="name" />);
  expect(shield()).toEqual([0, 390]);
  pass(300);
  tapAt(button('Accuse'), { at: start });
  screen.rerender(<Footer step="face" />);
  expect(shield()).toEqual([76, 124]);
});

test('a stepper counts every tap', () => {
  function Players() {
    const [value, setValue] = useState(12);
    return <Stepper label="Players" min={5} max={68} value={value} onChange={setValue} />;
  }
  show(<Players />);
  for (const later of [0, 120, 240]) tapAt(button('Increase Players'), { at: start + later });
  expect(screen.getByLabelText('Players')).toHaveDisplayValue('15');
});
