import { errorsIn, newAgencySchema, type Membership } from '@deskhand/core';
import { useEffect, useMemo } from 'react';
import { createApi } from '../../api/createApi';
import { useSession } from '../../context/SessionContext';
import {
  deviceCountry,
  deviceTimeZone,
} from '../../services/device/deviceLocale';

type OnboardingApi = {
  createAgency(body: { name: string; memberName: string }): Promise<void>;
  joinAgency(body: { inviteCode: string; memberName: string }): Promise<void>;
  signOut(): void;
};

/** The device's country and time zone, leaving out one that the server would not know. */
function getDeviceRegion(): { country?: string; timeZone?: string } {
  const place = { country: deviceCountry(), timeZone: deviceTimeZone() };
  const unknown = errorsIn(newAgencySchema, place);
  return Object.fromEntries(
    Object.entries(place).filter(([field]) => !unknown[field]),
  );
}

/** API calls for a signed-in user who has no agency yet. */
export function useOnboardingApi(): OnboardingApi {
  const {
    session: { serverUrl, token },
    changeSession,
  } = useSession();

  const newcomer = useMemo(() => {
    const leave = (wasSignedOut: boolean): void =>
      changeSession({ serverUrl, token: null, membership: null, wasSignedOut });
    const api = createApi({
      serverUrl,
      token: token ?? undefined,
      onSignedOut: () => leave(true),
    });
    const enter = (membership: Membership): void =>
      changeSession({ serverUrl, token, membership });

    // An earlier try may have worked without its answer arriving, or on another device.
    const enterIfMember = async (): Promise<boolean> => {
      const { member, agency } = await api
        .call('getMe', {})
        .catch(() => ({ member: null, agency: null }));
      if (member && agency) {
        enter({ member, agency });
      }
      return member !== null;
    };
    const attempt = (request: Promise<Membership>): Promise<void> =>
      request.then(enter, async (error: unknown) => {
        if (!(await enterIfMember())) {
          throw error;
        }
      });

    const actions: OnboardingApi = {
      createAgency: body =>
        attempt(
          api.call('createAgency', { body: { ...body, ...getDeviceRegion() } }),
        ),
      joinAgency: body => attempt(api.call('joinAgency', { body })),
      signOut() {
        leave(false);
        api.call('endSession', {}).catch(() => undefined);
      },
    };
    return { ...actions, enterIfMember };
  }, [serverUrl, token, changeSession]);

  useEffect(() => void newcomer.enterIfMember(), [newcomer]);
  return newcomer;
}
