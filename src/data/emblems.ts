// An emblem is a drawing from game-icons.net, by its name there. Those named here and in roles.json make one font.
import type { MessageKey } from './messages/en';

/** Tells an emblem from a Material icon, so that either can stand wherever an icon is named. */
export const EMBLEM_PREFIX = 'emblem:';
type Emblem = `${typeof EMBLEM_PREFIX}${string}`;

/** For whatever is not a role. */
export const EMBLEMS = {
  // Winners
  village: 'emblem:village',
  werewolves: 'emblem:wolf-head',
  vampires: 'emblem:pretty-fangs',
  lovers: 'emblem:lovers',
  solo: 'emblem:laurel-crown',
  nobody: 'emblem:graveyard',

  // The table
  moon: 'emblem:moon',
  dawn: 'emblem:sunrise',
  sun: 'emblem:sun',
  grave: 'emblem:tombstone',
  hand: 'emblem:hand',
  accused: 'emblem:pointing',
  verdict: 'emblem:scales',
  heart: 'emblem:hearts',
  people: 'emblem:three-friends',
  crown: 'emblem:queen-crown',
  trophy: 'emblem:trophy-cup',

  // Ways to deal
  cards: 'emblem:poker-hand',
  shuffle: 'emblem:card-random',
  scan: 'emblem:photo-camera',
  phone: 'emblem:smartphone',

  // Moments
  attack: 'emblem:claw-slashes',
  rescue: 'emblem:heart-shield',
  poison: 'emblem:poison-bottle',
  shot: 'emblem:archery-target',
  sighting: 'emblem:semi-closed-eye',
  disguise: 'emblem:sly',
  betrayal: 'emblem:backstab',
  heartbreak: 'emblem:broken-heart',
  turned: 'emblem:moon-claws',
  vote: 'emblem:vote',
  wrongVerdict: 'emblem:injustice',
  luck: 'emblem:horseshoe',
  streak: 'emblem:flame',
  survivor: 'emblem:laurels',
} as const satisfies Record<string, Emblem>;

/** On offer for a custom role. None is a bundled role's. */
export const CUSTOM_EMBLEMS = [
  { icon: 'emblem:round-star', label: 'art.star' },
  { icon: 'emblem:broadsword', label: 'art.sword' },
  { icon: 'emblem:battle-axe', label: 'art.axe' },
  { icon: 'emblem:crenulated-shield', label: 'art.shield' },
  { icon: 'emblem:chess-knight', label: 'art.knight' },
  { icon: 'emblem:chess-queen', label: 'art.queen' },
  { icon: 'emblem:crowned-heart', label: 'art.heart' },
  { icon: 'emblem:skull-crossed-bones', label: 'art.skull' },
  { icon: 'emblem:candle-light', label: 'art.candle' },
  { icon: 'emblem:key', label: 'art.key' },
  { icon: 'emblem:ringing-bell', label: 'art.bell' },
  { icon: 'emblem:open-book', label: 'art.book' },
  { icon: 'emblem:round-bottom-flask', label: 'art.flask' },
  { icon: 'emblem:first-aid-kit', label: 'art.doctorsBag' },
  { icon: 'emblem:anvil', label: 'art.anvil' },
  { icon: 'emblem:wheat', label: 'art.barley' },
  { icon: 'emblem:chef-toque', label: 'art.chefsHat' },
  { icon: 'emblem:violin', label: 'art.fiddle' },
  { icon: 'emblem:raven', label: 'art.bird' },
  { icon: 'emblem:snake', label: 'art.snake' },
  { icon: 'emblem:rat', label: 'art.rat' },
  { icon: 'emblem:rabbit', label: 'art.rabbit' },
  { icon: 'emblem:salmon', label: 'art.fish' },
  { icon: 'emblem:spider-web', label: 'art.web' },
  { icon: 'emblem:moon-bats', label: 'art.moon' },
  { icon: 'emblem:heraldic-sun', label: 'art.sun' },
  { icon: 'emblem:snowflake-2', label: 'art.snowflake' },
  { icon: 'emblem:cut-diamond', label: 'art.gem' },
  { icon: 'emblem:perspective-dice-six-faces-five', label: 'art.die' },
  { icon: 'emblem:anchor', label: 'art.anchor' },
  { icon: 'emblem:bear-head', label: 'art.bear' },
  { icon: 'emblem:stag-head', label: 'art.stag' },
  { icon: 'emblem:sheep', label: 'art.sheep' },
  { icon: 'emblem:rooster', label: 'art.rooster' },
  { icon: 'emblem:frog', label: 'art.frog' },
  { icon: 'emblem:spiked-dragon-head', label: 'art.dragon' },
  { icon: 'emblem:evil-bat', label: 'art.bat' },
  { icon: 'emblem:fangs', label: 'art.fangs' },
  { icon: 'emblem:magic-broom', label: 'art.broom' },
  { icon: 'emblem:pirate-captain', label: 'art.pirate' },
  { icon: 'emblem:bandit', label: 'art.bandit' },
  { icon: 'emblem:fairy', label: 'art.fairy' },
  { icon: 'emblem:pitchfork', label: 'art.pitchfork' },
  { icon: 'emblem:pumpkin-lantern', label: 'art.pumpkin' },
  { icon: 'emblem:mushroom-gills', label: 'art.mushroom' },
  { icon: 'emblem:rose', label: 'art.rose' },
  { icon: 'emblem:windmill', label: 'art.windmill' },
  { icon: 'emblem:two-coins', label: 'art.coins' },
] as const satisfies readonly { icon: Emblem; label: MessageKey }[];
