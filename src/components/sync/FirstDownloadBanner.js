import { Banner } from '../ui';

export function FirstDownloadBanner({ message }) {
  return (
    <Banner icon="download-cloud" title="Your cards are still downloading" message={message} />
  );
}
