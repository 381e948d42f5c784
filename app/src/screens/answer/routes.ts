import type { Point } from '@changing-table/core/geo';
import type { TableRef } from '@changing-table/core/osm';
import type { Intent, User } from '../../features/account/vault.ts';
import { AddTablePage } from '../add-table/AddTablePage.tsx';
import { LookalikesSheet } from '../add-table/LookalikesSheet.tsx';
import { SignInSheet } from '../sign-in/SignInSheet.tsx';
import { ChangedSheet } from './ChangedSheet.tsx';
import { GoneSheet } from './GoneSheet.tsx';
import { AnotherRoomSheet, RoomSheet } from './RoomSheet.tsx';
import { WheelchairSheet } from './WheelchairSheet.tsx';
import { withSeenTable } from './with-seen-table.tsx';

/** A question keeps its user, so that losing the token while it is open loses no answer. */
type Asked = { ref: TableRef; by: User };

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: { intent: Intent };
      AnswerRoom: Asked;
      AnswerAnotherRoom: Asked;
      AnswerGone: Asked;
      AnswerWheelchair: Asked;
      SomethingChanged: Asked;
      AddTable: { at: Point; by: User };
      Lookalikes: { id: string };
    }
  }
}

export const answerPages = { AddTable: AddTablePage };

export const answerSheets = {
  SignIn: SignInSheet,
  AnswerRoom: withSeenTable(RoomSheet),
  AnswerAnotherRoom: withSeenTable(AnotherRoomSheet),
  AnswerGone: withSeenTable(GoneSheet),
  AnswerWheelchair: withSeenTable(WheelchairSheet),
  SomethingChanged: withSeenTable(ChangedSheet),
  Lookalikes: LookalikesSheet,
};
