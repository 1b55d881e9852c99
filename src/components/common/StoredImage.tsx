import {View} from 'react-native';
import {useDevice} from '../../providers/deviceContext';
import {useAuthorizedSource} from '../../store/queries/useAuthorizedSource';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  /** An image URL of a record, such as `imageUrl`. */
  url: string;
  /** The accessibility label. */
  label: string;
  /** Sets the size and corner radius. */
  className?: string;
  resizeMode?: 'cover' | 'contain';
  onPress?(): void;
}

/** An image fetched from the server as the signed-in user. */
export function StoredImage({
  url,
  label,
  className = 'h-48 w-full rounded-card',
  resizeMode = 'cover',
  onPress,
}: Props) {
  const {AuthorizedImage} = useDevice();
  const {source, hasFailed, retry, onError} = useAuthorizedSource(url);
  const frameClassName = `items-center justify-center overflow-hidden bg-well ${className}`;

  if (hasFailed) {
    return (
      <Touchable
        aria-label={`${label} did not load. Retry`}
        onPress={retry}
        className={frameClassName}>
        <Icon name="image-refresh-outline" tone="muted" />
      </Touchable>
    );
  }
  const image = source && (
    <AuthorizedImage
      source={source}
      resizeMode={resizeMode}
      onError={onError}
    />
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className={frameClassName}>
      {image}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} className={frameClassName}>
      {image}
    </View>
  );
}
