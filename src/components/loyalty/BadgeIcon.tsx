import {IconDisc, StoredImage} from '../common';

export function BadgeIcon({url}: {url: string | null}) {
  return url ? (
    <StoredImage
      url={url}
      label="Badge icon"
      className="h-11 w-11 rounded-full"
    />
  ) : (
    <IconDisc icon="medal" tone="yellow" />
  );
}
