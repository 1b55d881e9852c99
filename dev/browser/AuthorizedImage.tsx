import {useEffect, useEffectEvent, useState} from 'react';
import axios from 'axios';
import type {AuthorizedImageProps} from '../../src/device/Device';

/** An `img` element cannot send headers, so this fetches the bytes into a blob URL. */
export function AuthorizedImage(props: AuthorizedImageProps) {
  const {source, resizeMode} = props;
  const [blobUrl, setBlobUrl] = useState<string>();
  const reportFailure = useEffectEvent(props.onError);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    axios
      .get<Blob>(source.uri, {
        headers: source.headers,
        responseType: 'blob',
        signal,
      })
      .then(
        ({data}) => setBlobUrl(URL.createObjectURL(data)),
        () => signal.aborted || reportFailure(),
      );
    return () => controller.abort();
  }, [source]);

  useEffect(() => () => URL.revokeObjectURL(blobUrl ?? ''), [blobUrl]);

  return (
    blobUrl && (
      <img
        alt=""
        src={blobUrl}
        className="absolute h-full w-full"
        style={{objectFit: resizeMode}}
      />
    )
  );
}
