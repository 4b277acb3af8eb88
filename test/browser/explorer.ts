// Walks through the app with no map, and tries each kind of control in each place once.
import { ROLES } from '../../src/data/catalog';
import type { Control, FastDriver, ScreenSnapshot } from './fastDriver';

const ROLE_NAMES = ROLES.map(({ name }) => name).sort((a, b) => b.length - a.length);
const DATA = new RegExp(`[+−]?\\d+|${ROLE_NAMES.join('|').replace(/[.()]/g, '\\$&')}`, 'g');
const MOST_KINDS_IN_A_PLACE = 14;
const LONGEST_DETOUR = 12;
const WAYS_OUT = /^(Back|Close|Cancel|Done)$/;

/** Rows that differ only in a role or a number are one kind. */
const blanked = (text: string) => text.replace(DATA, '#').split(/[,:]| copy/)[0]!;
const placeOf = ({ heading, inSheet }: ScreenSnapshot) =>
  `${inSheet ? 'Sheet' : 'Screen'} ${blanked(heading)}`;
const kindOf = ({ role, area, label }: Control) => (role === 'button' ? blanked(label) : `${role} ${area}`);

export class Explorer {
  /** For each place, where each kind of control last led. */
  readonly ways = new Map<string, Map<string, string>>();
  private readonly unfinished = new Set<string>();

  constructor(
    private readonly driver: FastDriver,
    private readonly tryOut: (control: Control) => Promise<void>,
  ) {}

  /** Keeps to the open tab, until it knows no way to anything untried. */
  async walk() {
    let snapshot = await this.driver.lookOnceLaidOut();
    const home = snapshot.controls.find(({ role, checked }) => role === 'tab' && checked)?.label;
    for (let detour = 0; detour < LONGEST_DETOUR; detour++) {
      const place = placeOf(snapshot);
      const known = this.ways.get(place) ?? new Map<string, string>();
      this.ways.set(place, known);
      const controls = snapshot.controls.filter(({ role }) => !/textbox|searchbox|tab/.test(role));
      const untried = controls
        .filter(
          (it) => !known.has(kindOf(it)) && (known.size < MOST_KINDS_IN_A_PLACE || WAYS_OUT.test(it.label)),
        )
        .sort((a, b) => Number(b.role === 'button') - Number(a.role === 'button'));
      this.unfinished[new Set(untried.map(kindOf)).size > 1 ? 'add' : 'delete'](place);

      const fresh = untried.find(({ label }) => !WAYS_OUT.test(label)) ?? untried[0];
      const next = fresh ?? this.wayOnward(place, controls);
      if (!next) return;
      if (fresh) detour = 0;
      await (fresh ? this.tryOut(next) : this.driver.tryTap(next));

      snapshot = await this.driver.look();
      const back = snapshot.controls.find((it) => it.role === 'tab' && it.label === home && !it.checked);
      if (back) await this.driver.tryTap(back);
      if (back || placeOf(snapshot) !== place) snapshot = await this.driver.lookOnceLaidOut();
      known.set(kindOf(next), placeOf(snapshot));
    }
  }

  /** The first step on the shortest way to a place with something untried. */
  private wayOnward(from: string, controls: Control[]) {
    const firstSteps = new Map(
      controls.map((control) => [this.ways.get(from)!.get(kindOf(control))!, control]),
    );
    firstSteps.delete(from);
    for (const [place, control] of firstSteps) {
      if (this.unfinished.has(place)) return control;
      for (const onward of this.ways.get(place)?.values() ?? [])
        if (onward !== from && !firstSteps.has(onward)) firstSteps.set(onward, control);
    }
  }
}
