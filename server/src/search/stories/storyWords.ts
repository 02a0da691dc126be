import {stemmer} from 'stemmer';
import {splitWords} from '../words';

const STOP_WORDS = new Set(
  splitWords(`a about after all also an and any are as at be because been before being between both
    but by can could did do does during each for from had has have he her hers him his how i if in
    into is it its me more most my no not of off on onto or other our out over own she so some
    someone something such than that the their them then there these they this those through to too
    under until up very was we were what when where which while who whom whose why will with would
    you your`),
);

/** Each item is a base form and the irregular forms that suffix stripping does not reach. */
const IRREGULAR_FORMS = `
  child children, man men, woman women, wife wives, thief thieves, wolf wolves, elf elves,
  knife knives, dwarf dwarves, mouse mice, goose geese, foot feet, tooth teeth, become became,
  begin began begun, bite bitten, break broke broken, bring brought, build built, buy bought,
  catch caught, choose chose chosen, come came, die dies died dying, dig dug, draw drew drawn,
  drive drove driven, eat ate eaten, fall fell fallen, fight fought, find found, flee fled,
  fly flew flown flies, forget forgot forgotten, freeze froze frozen, get got, give gave given,
  go goes went gone, grow grew grown, hear heard, hide hid hidden, hold held, keep kept,
  know knew known, lead led, leave left, lie lies lied lying, lose lost, make made, meet met,
  pay paid, ride rode ridden, run ran, see seen, seek sought, sell sold, send sent, shoot shot,
  shrink shrank shrunk shrunken, sing sang sung, sink sank sunk sunken, sleep slept,
  speak spoke spoken, spend spent, spy spies spied, steal stole stolen, strike struck,
  take took taken, teach taught, tell told, think thought, throw threw thrown, try tries tried,
  wake woke woken, wear wore worn, win won, write wrote written`;

const BASE_FORMS = new Map(
  IRREGULAR_FORMS.split(',')
    .map(splitWords)
    .flatMap(([baseForm, ...forms]) => forms.map(form => [form, baseForm!] as const)),
);

/** Returns undefined for a stop word, and the base form for an irregular form. */
export function toContentWord(word: string): string | undefined {
  return STOP_WORDS.has(word) ? undefined : (BASE_FORMS.get(word) ?? word);
}

export function splitContentWords(text: string): string[] {
  return splitWords(text).flatMap(word => toContentWord(word) ?? []);
}

export function listStems(text: string): string[] {
  return splitContentWords(text).map(stemmer);
}
