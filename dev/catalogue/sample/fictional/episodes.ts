/** An episode that has not aired has no score. */
export type EpisodeRow = [name: string, plot: string, score?: number];

export const NIGHT_LINE_SEASONS: EpisodeRow[][] = [
  [
    ['Last Stop', 'On her first shift, Mara finds a ticket stamped tomorrow.', 8.1],
    ['Exact Change', 'A passenger pays with coins that the mint has yet to issue.', 7.9],
    ['Lost Property', 'An unclaimed cello case leads to a missing juror.', 8],
    ['Request Stop', 'The bell rings at a station that closed in 1961.', 8.4],
    ['Standing Room', 'Forty people board at midnight, and none will speak.', 7.7],
    ['The Depot', 'Osei shows Mara the second set of timetables.', 8.3],
    ['Transfer', 'A witness changes trams and arrives a week late.', 8.5],
    ['Signal Failure', 'A blackout strands the Nine on the viaduct with a killer.', 8.9],
    ['Off Peak', 'Suspended, Mara rides the line as a passenger.', 8.2],
    ['Terminus', 'The owner of the first ticket comes to collect it.', 9.2],
  ],
  [
    ['Return Fare', 'Mara comes back to a crew that does not remember her.', 8.5],
    ['Wet Rails', 'A flood uncovers tracks that run into the harbor.', 8.3],
    ['The Inspector', 'An auditor counts more people leaving than boarding.', 8.6],
    ['Priority Seat', 'The oldest regular asks to be let off in her childhood.', 9.1],
    ['Diversion', 'Roadworks send the tram past the same crime three times.', 8.4],
    ['Rush Hour', 'The night crew covers a day shift, badly.', 7.8],
    ['Live Wire', 'Juno hears her own voice in the overhead cable.', 8.7],
    ['Two Bells', 'Osei confesses what he did on the night of the crash.', 9.3],
    ['All Change', 'The mayor announces that the line will close.', 9],
    ['The 3:09', 'One trip, in real time, to stop the crash from happening.', 9.7],
  ],
  [
    ['Replacement Bus', 'Without the tram, the crew tries to work by road.', 7.6],
    ['Zone Four', 'A suburb appears on the map overnight.', 7.4],
    ['Penalty Fare', 'A fare dodger is charged one year of his life.', 7.9],
    ['Works Outing', 'The depot’s seaside trip is interrupted by a body.', 6.4],
    ['Short Turn', 'Juno drives alone and comes back with a stranger.', 7.2],
    ['Museum Piece', 'The crew plots to steal its old car from an exhibit.', 8],
    ['Sleepers', 'Everyone who rode on Tuesday has the same dream.', 7.8],
    ['Points', 'Mara must choose which of two nights really happened.', 8.4],
    ['Dead Mileage', 'The empty tram makes a trip on its own.', 8.6],
    ['Back in Service', 'The Nine reopens with one stop too many.', 8.9],
  ],
  [
    ['First Car', 'A photograph from 1908 shows Mara at the controls.', 8.7],
    ['Season Ticket', 'A commuter admits that he has never got off.', 8.6],
    ['Mind the Gap', 'Eleven minutes go missing between two stations.', 8.9],
    ['Interchange', 'The crew meets its counterparts from Line Ten.', 9],
    ['Quiet Car', 'A theft is solved without a word being spoken.', 9.4],
    ['Right of Way', 'A strike divides the depot on the worst possible night.', 8.5],
    ['Snow Route', 'A blizzard fills the tram with people from other winters.', 8.8],
    ['Emergency Brake', 'Osei breaks the one rule to save his son.', 9.2],
    ['Not in Service', 'The crew holds a wake that the deceased attends.', 9.1],
    ['End of the Line', 'Mara drives on past the buffers.', 9.6],
  ],
  [
    ['Outbound', 'The tram arrives in a city where it is always morning.', 9],
    ['Day Pass', 'Mara has until dusk to find a way back.'],
    ['Single Track', 'Another Nine is coming the other way.'],
    ['Night Service', 'Juno leaves the depot lights on.'],
  ],
];

export const NIGHT_LINE_SPECIALS: EpisodeRow[] = [
  ['Holiday Timetable', 'The crew drives a lost brass band home.', 8.3],
  ['Behind the Line', 'The cast and crew explain how the tram was built.', 7.5],
];

export const WINTER_ASSIZE_EPISODES: EpisodeRow[] = [
  ['The Pass', 'Judge Aldane reaches the village as the road closes.', 8.4],
  ['The Oath', 'Every witness gives the same account, word for word.', 8.6],
  ['The Ledger', 'The parish accounts list a child whom nobody mentions.', 8.8],
  ['The Thaw', 'The snow gives up its evidence on the day of the verdict.', 9.3],
];
