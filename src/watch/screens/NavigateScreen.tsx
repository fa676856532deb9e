import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackPress } from '../../components/common/useBackPress';
import { selectUpcomingPoints } from '../../domain/guidance/guidanceSelectors';
import type { SessionSnapshot } from '../../domain/recording/sessionSnapshot';
import { ControlsPage } from '../components/ControlsPage';
import { MapPage } from '../components/MapPage';
import { NavigationBanner } from '../components/NavigationBanner';
import { RouteMap } from '../components/RouteMap';
import { StatisticsPage } from '../components/StatisticsPage';
import { UpcomingPage } from '../components/UpcomingPage';
import { VerticalPager } from '../components/VerticalPager';
import { useSessionControls } from '../hooks/useSessionControls';
import { useTextFormats } from '../hooks/useTextFormats';
import { useTimerTicks } from '../hooks/useTimerTicks';
import { useWatchRuntime } from '../hooks/useWatchRuntime';
import { selectBannerContent } from '../presentation/bannerContent';
import {
  isBannerOverlaid,
  PAGER_PAGES,
  selectPageAfterBack,
  selectPageAfterEvent,
  type NavigatePage,
} from '../presentation/navigatePages';
import {
  selectBestTimeGap,
  selectSessionFigures,
  selectSessionWarning,
} from '../presentation/sessionFigures';
import { AmbientScreen } from './AmbientScreen';
import { UpcomingListScreen } from './UpcomingListScreen';

interface NavigateScreenProps {
  snapshot: SessionSnapshot;
  isAmbient: boolean;
}

export function NavigateScreen({
  snapshot,
  isAmbient,
}: NavigateScreenProps): ReactElement {
  const formats = useTextFormats();
  const { resumeSession } = useSessionControls();
  const [page, setPage] = useNavigatePage();
  const [scaleIndex, setScaleIndex] = useState(0);
  useTimerTicks(!isAmbient);

  const { plan, state } = snapshot;
  const banner = selectBannerContent(formats, snapshot);
  const figures = selectSessionFigures(formats.formatter, snapshot);
  const warning = selectSessionWarning(formats.t, snapshot);
  if (isAmbient) {
    return (
      <AmbientScreen banner={banner} figures={figures} warning={warning} />
    );
  }
  const isPaused = state.recording.status === 'paused';
  const upcomingPoints = selectUpcomingPoints(plan, state.guidance);

  function handleResume(): void {
    resumeSession();
    setPage('map');
  }

  return (
    <>
      {page === 'upcomingList' ? (
        <UpcomingListScreen
          points={upcomingPoints}
          onClose={() => setPage('upcoming')}
        />
      ) : (
        <VerticalPager
          pageIndex={PAGER_PAGES.indexOf(page)}
          onPageIndexChange={index => setPage(PAGER_PAGES[index])}
        >
          <MapPage banner={banner} figures={figures} warning={warning}>
            <RouteMap
              plan={plan}
              guidance={state.guidance}
              scaleIndex={scaleIndex}
              onScaleIndexChange={setScaleIndex}
            />
          </MapPage>
          <StatisticsPage
            figures={figures}
            bestTimeGap={selectBestTimeGap(formats.t, snapshot)}
            isPaused={isPaused}
          />
          <UpcomingPage
            points={upcomingPoints}
            onShowAll={() => setPage('upcomingList')}
          />
          <ControlsPage
            elapsedTime={figures.elapsedTime}
            isPaused={isPaused}
            onResume={handleResume}
          />
        </VerticalPager>
      )}
      {isBannerOverlaid(page, banner.kind) && (
        <View style={styles.overlay}>
          <NavigationBanner banner={banner} />
        </View>
      )}
    </>
  );
}

/** The current page, which guidance events and the back action also change. */
function useNavigatePage(): [NavigatePage, (page: NavigatePage) => void] {
  const { recorder } = useWatchRuntime();
  const [page, setPage] = useState<NavigatePage>('map');

  useBackPress(true, () => setPage(selectPageAfterBack));
  useEffect(
    () =>
      recorder.onGuidanceEvent(event =>
        setPage(currentPage => selectPageAfterEvent(currentPage, event)),
      ),
    [recorder],
  );

  return [page, setPage];
}

const styles = StyleSheet.create({
  overlay: {
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
  },
});
