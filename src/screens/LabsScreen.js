import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { ScreenFrame, useScreenPadding } from '../components/common/Screen';
import { buildLabListItems } from '../components/labs/buildLabListItems';
import { LabListItem } from '../components/labs/LabListItem';
import { LabsFooter } from '../components/labs/LabsFooter';
import { LabsHeader } from '../components/labs/LabsHeader';
import { useAppState } from '../context/AppContext';

// About two rows beyond each edge of the screen.
const DRAW_DISTANCE = 120;

function renderItem({ item }) {
  return <LabListItem {...item} />;
}

function getItemKey({ labResult }) {
  return labResult.id;
}

export function LabsScreen() {
  const padding = useScreenPadding();
  const labResults = useAppState((state) => state.labResults);
  const [selectedTest, setSelectedTest] = useState(null);
  const items = useMemo(
    () => buildLabListItems(labResults, selectedTest),
    [labResults, selectedTest],
  );
  return (
    <ScreenFrame>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        drawDistance={DRAW_DISTANCE}
        // Anchoring to a row would scroll the header away when a result is added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <LabsHeader
            selectedTest={selectedTest}
            onSelectTest={setSelectedTest}
            isEmpty={items.length === 0}
          />
        }
        ListFooterComponent={<LabsFooter test={selectedTest} />}
      />
    </ScreenFrame>
  );
}
