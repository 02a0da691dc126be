interface UserTitleView {
  userId: string;
  titleId: string;
}

export interface LibraryTables {
  watchedTitles: UserTitleView;
  watchlistTitles: UserTitleView;
  followedTitles: UserTitleView;
}
