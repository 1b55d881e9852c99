import {Image} from 'react-native';
import type {AuthorizedImageProps} from '../Device';

export function AuthorizedImage({source, ...props}: AuthorizedImageProps) {
  // On Android, `Image` forwards `headers` only from an array of sources.
  return <Image {...props} source={[source]} className="h-full w-full" />;
}
