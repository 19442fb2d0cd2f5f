import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';

import { space } from '../../design-tokens';
import type { Status } from '../../lib/entries/entry';
import { STATUS_TITLES } from '../../lib/entries/entry-text';
import { NO_FILTER } from '../../lib/entries/search';
import { useAppSelector } from '../../store/hooks';
import { selectDecided } from '../../store/selectors';
import { BlankSlate } from '../blank-slate';
import { TabPage } from '../frame/tab-page';
import { OneOf } from '../one-of';
import { EntryList } from './entry-list';
import { SearchBox } from './search-box';

const SEGMENTS: (Status | null)[] = [null, 'won', 'lost'];

export function ResultsPage(): ReactElement {
  const entries = useAppSelector(selectDecided);
  const [filter, setFilter] = useState(NO_FILTER);
  return (
    <TabPage title="Results">
      <EntryList
        entries={entries}
        filter={filter}
        onClearFilter={() => setFilter(NO_FILTER)}
        tail={space.xxl}
        top={
          entries.length > 0 && (
            <>
              <SearchBox
                entries={entries}
                query={filter.query}
                onChange={(query) => setFilter({ ...filter, query })}
              />
              <OneOf
                spokenAs="Result"
                options={SEGMENTS}
                titleOf={(status) => (status ? STATUS_TITLES[status] : 'All')}
                chosen={filter.status}
                onChoose={(status) => setFilter({ ...filter, status })}
              />
            </>
          )
        }
        nothingYet={
          <BlankSlate
            glyph={Trophy}
            title="No results yet."
            hint="Lotteries that you mark won or lost gather here."
          />
        }
      />
    </TabPage>
  );
}
