export {PostFormScreen as PostForm} from './PostFormScreen';
export {PostListScreen as PostList} from './PostListScreen';
export {PostScreen as Post} from './PostScreen';
