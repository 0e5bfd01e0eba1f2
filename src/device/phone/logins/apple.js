// On both platforms the library makes the nonce, and gives Apple its hash.
import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';

// Apple gives the name on the first sign-in only.
const joinName = (...parts) => parts.filter(Boolean).join(' ') || undefined;

async function logInOnIos() {
  const {Operation, Scope} = appleAuth;
  try {
    const {identityToken, authorizationCode, nonce, fullName} =
      await appleAuth.performRequest({
        requestedOperation: Operation.LOGIN,
        requestedScopes: [Scope.FULL_NAME, Scope.EMAIL],
      });
    const displayName = joinName(fullName?.givenName, fullName?.familyName);
    return {identityToken, authorizationCode, nonce, displayName};
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function logInOnAndroid(service) {
  // Configuring makes the nonce, and the server takes each nonce once.
  appleAuthAndroid.configure(service);
  try {
    const {id_token, code, nonce, user} = await appleAuthAndroid.signIn();
    return {
      identityToken: id_token,
      authorizationCode: code,
      nonce,
      displayName: joinName(user?.name?.firstName, user?.name?.lastName),
    };
  } catch (error) {
    // The library puts this constant in the message, not in the code.
    if (error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED) {
      return null;
    }
    throw error;
  }
}

/** An iPhone needs no keys for it, so no iOS build has Kakao or Naver without Apple. */
export function createAppleLogin(settings) {
  if (Platform.OS === 'ios') {
    return logInOnIos;
  }
  const {appleServicesId: clientId, appleRedirectUri: redirectUri} = settings;
  return clientId && redirectUri
    ? () => logInOnAndroid({clientId, redirectUri})
    : null;
}
