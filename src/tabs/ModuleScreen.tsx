import {routes} from '@hallkeep/contract';
import {Section, TileCard, TwoColumns} from '../components/common';
import {ScrollPage} from '../components/pages';
import {WorkspaceHeader} from '../components/WorkspaceHeader';
import {businessTiles} from '../constants/tiles/businessTiles';
import {orgTiles} from '../constants/tiles/orgTiles';
import {propertyTiles} from '../constants/tiles/propertyTiles';
import {useOpen} from '../navigator/navigation';
import {useWorkspace} from '../providers/workspaceContext';
import {useRead} from '../store/queries';

const tilesOf = {
  business: businessTiles,
  property: propertyTiles,
  org: orgTiles,
};

export function ModuleScreen() {
  const open = useOpen();
  const workspace = useWorkspace();
  const overview = useRead(routes.getOverview, {});
  return (
    <ScrollPage header={<WorkspaceHeader />} reading={overview}>
      {Object.entries(tilesOf[workspace.module]).map(([title, all]) => {
        const tiles = all.filter(({permission}) => workspace.can(permission));
        return (
          tiles.length > 0 && (
            <Section key={title} title={title}>
              <TwoColumns>
                {tiles.map(tile => (
                  <TileCard
                    key={tile.label}
                    {...tile}
                    caption={
                      overview.data && tile.caption(overview.data, workspace)
                    }
                    onPress={() => open(tile.to)}
                  />
                ))}
              </TwoColumns>
            </Section>
          )
        );
      })}
    </ScrollPage>
  );
}
