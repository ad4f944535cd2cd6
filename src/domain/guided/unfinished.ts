import type {DraftLine} from '../slips/draft';
import {begin, type Interview} from './interview';
import {fitsLine} from './lookup';

/** The interviews of one slip that a tap elsewhere has interrupted. They change nothing until they are finished. */
export class Unfinished {
  private readonly byLine = new Map<
    string,
    {interview: Interview; description: string}
  >();

  keep({id, description}: DraftLine, interview: Interview): void {
    this.byLine.set(id, {interview, description});
  }

  forget(line: DraftLine): void {
    this.byLine.delete(line.id);
  }

  /** None once the line has another description or account, or if nothing new was answered. */
  on(line: DraftLine): Interview | undefined {
    const kept = this.byLine.get(line.id);
    if (kept?.description !== line.description) {
      return undefined;
    }
    const {template, typed} = kept.interview;
    const before = begin(template, line.guided).typed;
    return fitsLine(template, line) &&
      typed.some((text, at) => text !== before[at])
      ? kept.interview
      : undefined;
  }
}
