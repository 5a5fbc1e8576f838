/**
 * A small set of terms, or of concepts, which are negative. Most lookups fail, which a bit mask shows several times
 * faster than a Set does. The others search `values`.
 */
export class TermSet {
  values = [];
  /** Has bit `term % 32` for every term that was ever added. */
  #mask = 0;

  constructor(terms = []) {
    for (const term of terms) this.add(term);
  }

  has(term) {
    return (this.#mask & (1 << term)) !== 0 && this.values.includes(term);
  }

  hasAny(terms) {
    for (let index = 0; index < terms.length; index++) if (this.has(terms[index])) return true;
    return false;
  }

  add(term) {
    if (this.has(term)) return;
    this.values.push(term);
    this.#mask |= 1 << term;
  }

  delete(term) {
    this.values = this.values.filter((other) => other !== term);
  }
}
