export {buildAssets as setup} from '../../server/buildAssets';
