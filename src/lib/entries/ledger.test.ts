import { array, assert, constantFrom, nat, property, record } from 'fast-check';

import { anEntry, inHours } from '../../../tests/support/sample-data';
import { ledgerOf, withEntry, withoutEntry } from './ledger';

test('after any saves and deletes, the ledger is what a fresh load would give', () => {
  const change = record({
    id: nat(8).map(String),
    status: constantFrom('interested', 'applied', 'won', 'lost', null),
    hour: nat(4),
  });
  const rule = property(array(change, { maxLength: 30 }), (changes) => {
    const stored = new Map();
    let ledger = ledgerOf([]);
    for (const { id, status, hour } of changes) {
      stored.delete(id);
      if (status) stored.set(id, anEntry({ id, status, resultAt: inHours(hour), createdAt: inHours(0) }));
      ledger = status ? withEntry(ledger, stored.get(id)) : withoutEntry(ledger, id);
    }
    expect(ledger).toEqual(ledgerOf([...stored.values()]));
  });
  assert(rule, { seed: 5 });
});
