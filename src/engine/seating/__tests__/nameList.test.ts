import fc from 'fast-check';
import { plainRoles } from '../../../../test/storage/samples';
import { inEnglish } from '../../messages/render';
import { newSeating } from '../deal';
import { readEntry } from '../nameList';
import { placeNames, previewList } from '../placing';
import { EMPTY_SEAT } from '../types';

const ticked = ({ names }) => names.flatMap(({ name, likely }) => (likely ? name : []));
const namesIn = (text: string, before = '') => ticked(readEntry(before, text).list.likeliest);

describe('a list of names', () => {
  it.each([
    'Ann\nMary Jo\nZoë',
    '\ufeffAnn\r\n\r\n  Mary\u00a0Jo \r\nZoe\u0308\r\n',
    'Ann\rMary Jo\u2028Zoë',
    'Ann,Mary Jo,Zoë,',
    'Ann; Mary Jo; Zoë',
    'Ann\tMary Jo\t\tZoë',
    'Ann，Mary Jo、Zoë',
    'Ann، Mary Jo؛ Zoë',
    'Ann, Mary Jo and Zoë',
    'Tonight: Ann, Mary Jo, and Zoë.',
    'Coming on Friday:\n1. Ann\n2) Mary Jo\n(3) Zoë',
    '1.Ann 2.Mary Jo 3.Zoë',
    '#1 Ann\n2 - Mary Jo\n10: Zoë',
    '1️⃣ Ann\n2️⃣ Mary Jo\n3️⃣ Zoë',
    'Seat 1: Ann\nSeat 2: Mary Jo\nSeat 3: Zoë',
    '- Ann\n* Mary Jo\n\t•\tZoë',
    '• Ann • Mary Jo • Zoë',
    '- [x] Ann\n- [ ] Mary Jo\n☐ Zoë',
    'Seat\tName\n1\tAnn\n2\tMary Jo\n3\tZoë',
    '| # | Player |\n|---|---|\n| 1 | Ann |\n| 2 | Mary Jo |\n| 3 | Zoë |',
    '"Ann"; "Mary Jo";“Zoë”',
    'Club night\nPaid\tName\tNote\nyes\tAnn\t\n\tMary Jo\tlate\nno\tZoë\t',
    'Ann\t"Late,\nsays ""sorry"""\n"Mary\r\nJo"\tyes\nZoë\tyes',
    'Name,Note\r\nAnn,"Pays\n\nlater"\r\nMary Jo,\r\nZoë,',
    '"Ann\nMary Jo\nZoë"\r\n',
    '1.0,Ann\n2.0,Mary Jo\n3.0,Zoë',
    '```text\n* **Ann**\n* *Mary Jo*\n* Zoë\n```',
    'Werewolf Friday 8pm\n1. Ann\n2. Mary Jo\n3. Zoë',
    'Ann: yes\nMary Jo: late\nZoë: maybe',
    'Ann - yes\nMary Jo\nZoë - late',
    'Ann\t555 0101\nMary Jo\t555 0102\nZoë\t555 0103',
    '+44 7700 900101,Ann\n+44 7700 900102,Mary Jo\n+44 7700 900103,Zoë',
    'Student, Grade\nAnn, 7\nMary Jo, 8\nZoë, 7',
  ])('reads %j', (text) => {
    expect(namesIn(text)).toEqual(['Ann', 'Mary Jo', 'Zoë']);
  });

  it.each([
    '2Pac',
    'Jean-Luc',
    'J. R.',
    "D'Arcy",
    'Sam 2',
    'Al "Ace" Li',
    'Sandy',
    '<b>Bo</b>',
    'ليلى',
    '🐺',
    'Jo :)',
  ])('keeps %j whole', (name) => {
    expect([...namesIn(`${name}\n2. ${name}`), ...namesIn(`Ann, ${name}`)]).toEqual([
      name,
      name,
      'Ann',
      name,
    ]);
  });

  it.each([
    ['Ann; Salt and Pepper', ['Ann', 'Salt and Pepper']],
    ['Ann, Bo and Sam B.', ['Ann', 'Bo', 'Sam B.']],
    ['Ann, Bo and Dr. No', ['Ann', 'Bo', 'Dr. No']],
    ['"Li, Al",Bo', ['Li, Al', 'Bo']],
    ['Name,Paid\nAnn,yes', ['Ann']],
    ['"Ann\nBo\nCy', ['Ann', 'Bo', 'Cy']],
  ])('parts %j into %j', (text, names) => {
    expect(namesIn(text)).toEqual(names);
  });

  it('offers each column, whole lines and every cell', () => {
    expect(readEntry('', 'Smith, Ann\nJones, Bo').list.readings.map((it) => [it.from, ticked(it)])).toEqual([
      [1, ['Smith', 'Jones']],
      [2, ['Ann', 'Bo']],
      ['lines', ['Smith Ann', 'Jones Bo']],
      ['cells', ['Smith', 'Ann', 'Jones', 'Bo']],
    ]);
  });

  it('shows a title unticked, and does not drop it', () => {
    expect(readEntry('', 'Friday\n1. Ann\n2. Bo').list.likeliest.names[0]).toEqual({
      name: 'Friday',
      likely: false,
    });
  });

  it('is known when it is pasted after a name, or over one of the same length', () => {
    expect([namesIn('Ann, Bo', 'Ann'), namesIn('Ann, Bo', 'Charlie'), namesIn('CyAnn\nBo', 'Cy')]).toEqual(
      Array(3).fill(['Ann', 'Bo']),
    );
  });

  it.each([
    ['Ann\nBoEdna', 'Edna'],
    ['EdAnn\nBona', 'Edna'],
    ['Ann\nBo', 'Bo'],
    ['Ann\nBo', 'Arlo'],
  ])('is found in %j, wherever the cursor stood in %j', (text, before) => {
    expect(namesIn(text, before)).toEqual(['Ann', 'Bo']);
  });

  it('is not a typed comma, or one copied cell', () => {
    expect([readEntry('Li, ', 'Li, A'), readEntry('Li, A', 'Li, Albert'), readEntry('', 'Ann\r\n')]).toEqual([
      { name: 'Li, A' },
      { name: 'Li, Albert' },
      { name: 'Ann' },
    ]);
  });

  it('is refused when it has no name, or is a wall of text', () => {
    const refusals = ['1.\n2.\n', 'word\n'.repeat(200_000), `a${'\u0301'.repeat(5000)}`].map((text) =>
      inEnglish(readEntry('Ann', text).refusal),
    );
    expect(refusals).toEqual([
      'There are no names in that text.',
      ...Array(2).fill('That is too much text for a name or a list.'),
    ]);
  });

  it('never leaves a line break in a name', () => {
    const parts = fc.array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(...'\n\t,;"•1.')));
    const property = fc.property(parts, (pasted) => {
      const { name, list } = readEntry('', pasted.join(''));
      const found = list?.readings.flatMap(({ names }) => names.map((it) => it.name)) ?? [name];
      expect(found.join()).not.toMatch(/[\n\r\t]/);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('seating a list', () => {
  function seat(text: string, before: string[], choices = {}, ticks = {}) {
    const players = before.map((name) => ({ ...EMPTY_SEAT, name, photoId: name ? `${name}.jpg` : null }));
    const table = newSeating({ deckId: null, deckName: null, roleIds: plainRoles(5) }, 'quick', 1, players);
    const placing = { from: 0, replaceAll: false, addSeats: true, ...choices };
    const preview = previewList(table.seats, readEntry('', text).list.likeliest.names, ticks, placing);
    const { named, newcomers } = placeNames(table, preview.names, placing);
    expect(named.seats.map((it) => it.roleId)).toEqual(table.seats.map((it) => it.roleId));
    return {
      ...preview,
      notes: preview.rows.map(({ place, problem }) =>
        [place, problem ?? []].flat().map(inEnglish).join(' / '),
      ),
      seated: [...named.seats.map(({ name }) => name), ...newcomers],
      faces: named.seats.map(({ photoId }) => photoId),
    };
  }

  it('goes round the table from where it is pasted, past the seats that have a name', () => {
    expect(seat('A,B,C', ['', '', '', 'Di'], { from: 2 })).toMatchObject({
      seated: ['C', '', 'A', 'Di', 'B'],
      notes: ['Seat 3', 'Seat 5', 'Seat 1'],
    });
  });

  it('says which name is seated, repeated or too long, and shifts nobody out of their seat', () => {
    expect(seat('ann\nSam\nsam\nWolfeschlegelsteinhausen', ['Ann']).notes).toEqual([
      'Left out / Ann is already at the table.',
      'Seat 2',
      'Seat 3 / Sam is already at the table.',
      'Seat 4 / Use 20 characters or fewer.',
    ]);
  });

  it('follows the moderator’s ticks', () => {
    expect(seat('Zed\n1. A\n2. B', [], {}, { 0: true, 1: false }).seated).toEqual(['Zed', 'B', '', '', '']);
  });

  it('adds seats to a full table, or replaces everyone, or says who gets none', () => {
    const full = [...'VWXYZ'];
    expect(seat('A,B', full)).toMatchObject({ seated: [...'VWXYZAB'], notes: ['New seat 6', 'New seat 7'] });
    expect(seat('A,B', full, { addSeats: false })).toMatchObject({
      seated: full,
      seatsToAdd: 2,
      unseated: 2,
    });
    const replaced = seat('A,V,C,D,E,F', full, { replaceAll: true, from: 3 });
    expect(replaced).toMatchObject({ seated: [...'AVCDEF'], faces: [null, 'V.jpg', null, null, null] });
    expect(replaced.notes[0]).toBe('Seat 1, in place of V');
  });

  it('stops at 68 seats', () => {
    const crowd = Array.from({ length: 70 }, (_, at) => `P${at}`).join('\n');
    expect(seat(crowd, [])).toMatchObject({ seatsToAdd: 63, unseated: 2, seated: { length: 68 } });
  });
});

describe('the marks around a name', () => {
  it.each([
    '=Bo=',
    ':Bo',
    'Bo -',
    'Bo ```',
    '*Bo* Li',
    '“Bo” Li',
    'Li “Bo”',
    'Bo #2',
    '100 Bo',
    'Namesake',
    'No name',
    'Guest 2',
    'My guest',
  ])('are part of it in %j', (name) =>
    expect(namesIn(`Ann\n${name}\nCy`)).toEqual(['Ann', name.replace(/^\*/, ''), 'Cy']),
  );

  it.each([
    '-Bo',
    '- - Bo',
    '✔️ Bo',
    '[] Bo',
    '[X] Bo',
    '12 Bo',
    '12.) Bo',
    '1️⃣2️⃣Bo',
    '🔟 Bo',
    '„ Bo “',
    `${' '.repeat(500)}Bo`,
  ])('are dropped from line %#', (line) =>
    expect(namesIn(`Ann\n${line}\n===\n  \`\`\`\nCy`)).toEqual(['Ann', 'Bo', 'Cy']),
  );

  it.each(['Names', 'First name', 'FULL NAME', 'Players', 'Guest', 'Attendees'])(
    'the heading %j picks its column',
    (heading) => {
      expect(namesIn(`Town,${heading}\nYork,Ann\nBath,Ann`)).toEqual(['Ann', 'Ann']);
    },
  );
});

describe('a guess at a list', () => {
  it.each([
    ['a title over bare names', 'Tonight: \nAnn\nBo'],
    ['blank lines before that title', ' \n\nTonight:\nAnn\nBo'],
    ['numbers of two digits on one line', '9. Ann 10. Bo'],
    ['numbers from a spreadsheet', '1.00\tAnn\n2.00\tBo'],
    ['a column of one word before the names', 'yes\tAnn\nyes\tBo'],
    ['a column of signs before them', '!\tAnn\n?\tBo'],
  ])('sees through %s', (_, text) => expect(namesIn(text)).toEqual(['Ann', 'Bo']));

  it('parts cells by a tab before a comma', () => {
    expect(namesIn('Lee, Ann\tx\nKim, Bo\tx')).toEqual(['Lee, Ann', 'Kim, Bo']);
  });

  it('offers a choice only among columns that hold something', () => {
    const offered = (text) => readEntry('', text).list.readings.map(({ from }) => from);
    expect(['Ann, Bo', 'Ann\nBo', '\tAnn\t\tx\n\tBo\t\ty'].map(offered)).toEqual([
      ['cells'],
      [1],
      [1, 2, 'lines', 'cells'],
    ]);
  });

  it('finds no name in a lone bullet, and cuts one that is endless', () => {
    expect(inEnglish(readEntry('', '•\n').refusal)).toBe('There are no names in that text.');
    expect(namesIn(`Ann\n${'o'.repeat(500)}`)[1]).toHaveLength(400);
  });

  it('leaves out the name that the list was pasted up against', () => {
    expect([namesIn('ann\nboZed', 'Zed'), namesIn('ZedAnn\nBO', 'Zed')]).toEqual([
      ['ann', 'bo'],
      ['Ann', 'BO'],
    ]);
  });
});
