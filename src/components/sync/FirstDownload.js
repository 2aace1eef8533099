import { sumBy } from 'es-toolkit';
import { ActivityIndicator } from 'react-native';

import { useDownloadedReviewCount } from '../../hooks/useSync';
import { formatCount } from '../../lib/text';
import { colors } from '../../theme';
import { Column, Feature, Panel, Row } from '../ui';

export function FirstDownload({ decks, status }) {
  const cardCount = sumBy(decks, (deck) => deck.totalCount);
  const reviewCount = useDownloadedReviewCount();
  const isDownloading = status.phase === 'syncing';
  return (
    <Panel variant="hero">
      <Row>
        <Column fills>
          <Feature
            icon={isDownloading ? 'download-cloud' : 'cloud-off'}
            title={isDownloading ? 'Downloading your cards' : 'Download paused'}
            description={
              isDownloading
                ? `${formatCount(cardCount, 'card')} and ${formatCount(reviewCount, 'review')} so far`
                : 'It continues when the connection is back.'
            }
          />
        </Column>
        {isDownloading && <ActivityIndicator color={colors.accentText} aria-label="Downloading" />}
      </Row>
    </Panel>
  );
}
