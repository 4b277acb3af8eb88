import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Button, OverlayHost, SecretCard, Sheet, Text } from '..';
import { fakeFeedback } from '../../../../test/fakeFeedback';
import { provideServices, type Services } from '../../../services';

const feedback = fakeFeedback();
provideServices(feedback as unknown as Services);
jest.useFakeTimers();

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function Opener({ depth }: { depth: number }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${depth}`} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={`Sheet ${depth}`} onClose={() => setOpen(false)}>
          <Opener depth={depth + 1} />
        </Sheet>
      )}
    </>
  );
}

test('Back closes only the top sheet, which hides all beneath it from a screen reader', () => {
  const titles = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
  render(<Opener depth={1} />, { wrapper: OverlayHost });
  press('Open 1');
  press('Open 2');
  expect(titles()).toEqual(['Sheet 2']);
  act(feedback.pressBack);
  expect(titles()).toEqual(['Sheet 1']);
  act(feedback.pressBack);
  expect(titles()).toEqual([]);
});

describe('live text', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

  /** VoiceOver says only what is announced, and TalkBack what changes in a live region. */
  function spokenOnChange(draw: (text: ReactElement) => ReactElement) {
    const live = (name: string) => (
      <Text aria-live="polite">
        Wake the <Text>{name}</Text>
      </Text>
    );
    render(draw(live('Witch')), { wrapper: OverlayHost });
    announce.mockClear();
    screen.rerender(draw(live('Seer')));
    screen.rerender(draw(live('Seer')));
    const { props } = screen.getByText('Wake the Seer', { includeHiddenElements: true });
    const inRegion = Platform.OS === 'android' && props.accessibilityLiveRegion === 'polite';
    return [...announce.mock.calls.map(([words]) => words), ...(inRegion ? ['Wake the Seer'] : [])];
  }

  test('is spoken once when it changes', () => {
    expect(spokenOnChange((text) => text)).toEqual(['Wake the Seer']);
  });

  test('is not spoken in a secret', () => {
    expect(spokenOnChange((text) => <SecretCard>{text}</SecretCard>)).toEqual([]);
    expect(spokenOnChange((text) => <SecretCard compact>{text}</SecretCard>)).toEqual([]);
  });

  test('is not spoken under a sheet', () => {
    const covered = (text: ReactElement) => (
      <>
        {text}
        <Sheet title="Rules" onClose={() => {}} />
      </>
    );
    expect(spokenOnChange(covered)).toEqual([]);
  });
});
