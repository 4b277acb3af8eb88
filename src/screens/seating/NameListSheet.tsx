import { useState, type ReactElement } from 'react';
import { Button, CheckRow, ChipStrip, Notice, Pill, Segmented, Sheet, SwitchRow } from '../../components/kit';
import { isTaken, previewList, type NameList, type Placing, type Reading } from '../../engine/seating';
import { t, words } from '../../services/words';
import { useSeating } from '../../stores/seating';
import { colors } from '../../theme';
import { requestChange } from './questions';
import { SheetList } from './SheetList';

interface Props {
  list: NameList;
  from: number;
  onSeated?: () => void;
  onClose: () => void;
}

function labelOf({ from }: Reading): string {
  if (typeof from === 'number') return t('seating.listColumn', { number: from });
  return t(from === 'lines' ? 'seating.listLines' : 'seating.listCells');
}

/** The names found in a pasted list, and the seat that each would take. */
export function NameListSheet({ list, from, onSeated, onClose }: Props): ReactElement | null {
  const seats = useSeating((store) => store.seating?.seats);
  const [reading, setReading] = useState(list.likeliest);
  const [ticks, setTicks] = useState<Record<number, boolean>>({});
  const [placing, setPlacing] = useState<Placing>({ from, replaceAll: false, addSeats: true });
  if (!seats) return null;
  const { rows, names, seatsToAdd, unseated } = previewList(seats, reading.names, ticks, placing);

  function read(other: Reading): void {
    setReading(other);
    setTicks({});
  }

  async function confirm(): Promise<void> {
    if (!(await requestChange({ type: 'seatList', names, placing }))) return;
    onClose();
    onSeated?.();
  }

  const footer = (
    <>
      {seatsToAdd > 0 && (
        <SwitchRow
          label={t('seating.listAddSeats', { count: seatsToAdd })}
          hint={placing.addSeats ? t('seating.deckGrows', { count: seats.length + seatsToAdd }) : undefined}
          value={placing.addSeats}
          onChange={(addSeats) => setPlacing({ ...placing, addSeats })}
        />
      )}
      {unseated > 0 && <Notice tone="warning" text={t('seating.listLeftOut', { count: unseated })} />}
      <Button
        label={t('seating.listConfirm', { count: names.length - unseated })}
        disabled={names.length === unseated}
        onPress={confirm}
      />
    </>
  );
  return (
    <Sheet
      fill
      title={t('seating.listTitle')}
      subtitle={t('seating.listTicked', { ticked: names.length, count: rows.length })}
      onClose={onClose}
      footer={footer}
    >
      {list.readings.length > 1 && (
        <ChipStrip label={t('seating.listSource')}>
          {list.readings.map((other) => (
            <Pill
              key={other.from}
              role="radio"
              label={labelOf(other)}
              selected={other === reading}
              onPress={() => read(other)}
            />
          ))}
        </ChipStrip>
      )}
      {seats.some(isTaken) && (
        <Segmented
          label={t('seating.listSeated')}
          hideLabel
          options={[
            { value: false, label: t('seating.listKeep') },
            { value: true, label: t('seating.listReplace') },
          ]}
          value={placing.replaceAll}
          onChange={(replaceAll) => setPlacing({ ...placing, replaceAll })}
        />
      )}
      <SheetList
        key={reading.from}
        items={rows}
        keyOf={(_, at) => String(at)}
        renderRow={({ name, ticked, place, problem }, at) => (
          <CheckRow
            label={name}
            hint={(problem ? [place, problem] : [place]).map(words).join('\n')}
            color={ticked ? undefined : colors.muted}
            value={ticked}
            onChange={(value) => setTicks({ ...ticks, [at]: value })}
          />
        )}
      />
    </Sheet>
  );
}
