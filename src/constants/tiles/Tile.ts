import type {Overview, Permission} from '@hallkeep/contract';
import type {IconName} from '../../components/common';
import type {Destination} from '../../navigator/navigation';
import type {OpenWorkspace} from '../../providers/workspaceContext';
import type {tileGradients} from '../theme';

export interface Tile {
  label: string;
  icon: IconName;
  colour: keyof typeof tileGradients;
  permission: Permission;
  to: Destination;
  caption(overview: Overview, workspace: OpenWorkspace): string;
}

/** Tiles under their headings. */
export type TileGroups = Record<string, Tile[]>;
