export {CodeScreen as Code} from './CodeScreen';
export {SignInScreen as SignIn} from './SignInScreen';
