import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';

export const isSameData = (one: unknown, other: unknown): boolean =>
  copyWithStructuralSharing(one, other) === one;
