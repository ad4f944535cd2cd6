import {useState} from 'react';
import type {Books} from '@/domain/books';
import {newId} from '@/domain/id';
import {without} from '@/domain/memo';
import {KINDS} from '@/domain/readyMade/kinds';
import type {Given, KindName} from '@/domain/readyMade/memory';
import {blankGiven, rememberedOf} from '@/domain/readyMade/remembering';

interface Typed {
  /** One, or one for each person of a kind that is made together. */
  sets: Given[];
  /** The set whose form shows. */
  openId: string | undefined;
  edited: boolean;
}

export interface FiguresState extends Typed {
  open(id: string | undefined): void;
  change(id: string, value: string): void;
  add(): void;
  remove(id: string): void;
  /** Starts again from remembered figures. */
  recall(given: Given): void;
}

export function useFigures(books: Books, kind: KindName): FiguresState {
  const [state, setState] = useState((): Typed => {
    const remembered = rememberedOf(books, kind);
    const blank = blankGiven(kind, remembered.at(-1));
    return KINDS[kind].together && remembered.length
      ? {sets: remembered, openId: undefined, edited: false}
      : {sets: [blank], openId: blank.id, edited: false};
  });
  return {
    ...state,
    open: openId => setState(now => ({...now, openId})),
    change: (id, value) =>
      setState(now => ({
        ...now,
        edited: true,
        sets: now.sets.map(given =>
          given.id === now.openId
            ? {...given, values: {...given.values, [id]: value}}
            : given,
        ),
      })),
    add() {
      const blank = blankGiven(kind, state.sets.at(-1));
      setState(now => ({...now, sets: [...now.sets, blank], openId: blank.id}));
    },
    remove: id => setState(now => ({...now, sets: without(now.sets, id)})),
    recall({values}) {
      // A new id, so that typing another name over it does not forget this one.
      const given = {id: newId(), kind, values};
      setState(now => ({...now, sets: [given], openId: given.id}));
    },
  };
}
