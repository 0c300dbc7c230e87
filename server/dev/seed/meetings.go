package seed

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/internal/booking"
)

var sampleRooms = []booking.Room{
	{Name: "Boardroom", Capacity: 12, SlotMinutes: 60},
	{Name: "Huddle", Capacity: 4, SlotMinutes: 30},
	{Name: "Studio", Capacity: 6, SlotMinutes: 45},
	{Name: "Library", Capacity: 8, SlotMinutes: 60},
}

type sampleMeeting struct {
	title, agenda, roomName, organizerName string
	dayOffset, startMin, endMin            int
	memberNames                            []string
	guests                                 []booking.GuestInput
	isPrivate, isWeekly                    bool
}

var upcomingMeetings = []sampleMeeting{
	{
		title: "Northwind kickoff", roomName: "Boardroom", startMin: 660, endMin: 720,
		organizerName: employeeName, memberNames: []string{"Luca Moretti", "Elif Kaya", hrName},
	},
	{title: "Portfolio review", roomName: "Studio", startMin: 645, endMin: 690, organizerName: colleagueName},
	{title: "Budget check", roomName: "Studio", startMin: 690, endMin: 735, organizerName: "Ravi Shah", isPrivate: true},
	{title: "Pipeline sync", roomName: "Huddle", startMin: 750, endMin: 780, organizerName: "Mateo Ruiz"},
	{
		title: "Investor update", roomName: "Boardroom", startMin: 780, endMin: 840,
		organizerName: "Ravi Shah", memberNames: []string{"Grace Mensah", hrName},
		guests: []booking.GuestInput{{Name: "Elena Petrova", Company: "Fjord Capital"}},
	},
	{
		title: "Design review", roomName: "Studio", startMin: 870, endMin: 915,
		agenda:        "Walk through the new onboarding screens and agree what ships in February.",
		organizerName: colleagueName, memberNames: []string{employeeName, "Elif Kaya"},
		guests: []booking.GuestInput{{Name: "Hana Sato", Company: "Kite Studio", Email: "hana@kite.example"}},
	},
	{title: "One-to-one", roomName: "Huddle", startMin: 960, endMin: 990, organizerName: employeeName, memberNames: []string{"Ravi Shah"}},
	{
		title: "Sprint planning", roomName: "Boardroom", dayOffset: 3, startMin: 600, endMin: 660, isWeekly: true,
		organizerName: employeeName, memberNames: []string{"Elif Kaya", "Karim Haddad", colleagueName},
	},
	{
		title: "Hiring debrief", roomName: "Studio", dayOffset: 3, startMin: 780, endMin: 825,
		organizerName: hrName, memberNames: []string{employeeName, colleagueName},
	},
	{
		title: "Onboarding day", roomName: "Library", dayOffset: 7, startMin: 600, endMin: 780,
		organizerName: hrName, memberNames: []string{"Nina Weiss", "Aoife Byrne"},
	},
}

var pastMeetingTitles = []string{"Team sync", "Customer call", "Retrospective", "Roadmap review", "Interview", "Workshop"}

func (s *seeder) createMeetings(ctx context.Context) error {
	hrCtx, origin := s.impersonateUser(ctx, hrName)
	roomIDsByName := map[string]string{}
	for _, sample := range sampleRooms {
		room, err := s.Bookings.CreateRoom(hrCtx, sample.Name, sample.Capacity, sample.SlotMinutes, origin)
		if err != nil {
			return err
		}
		roomIDsByName[room.Name] = room.ID
	}
	for _, meeting := range append(s.generatePastMeetings(), upcomingMeetings...) {
		if err := s.createMeeting(ctx, meeting, roomIDsByName[meeting.roomName]); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createMeeting(ctx context.Context, meeting sampleMeeting, roomID string) (err error) {
	ctx, origin := s.impersonateUser(ctx, meeting.organizerName)
	input := booking.Input{
		RoomID:    roomID,
		Date:      s.today.AddDays(meeting.dayOffset),
		TimeRange: booking.TimeRange{StartMin: meeting.startMin, EndMin: meeting.endMin},
		Title:     meeting.title,
		Agenda:    meeting.agenda,
		MemberIDs: lo.Map(meeting.memberNames, func(name string, _ int) string { return s.usersByName[name].ID }),
		Guests:    meeting.guests,
		Private:   meeting.isPrivate,
	}
	if meeting.isWeekly {
		series := booking.SeriesInput{Input: input, Frequency: booking.Weekly, UntilDate: input.Date.AddDays(21)}
		_, err = s.Bookings.CreateSeries(ctx, series, origin)
		return err
	}
	_, err = s.Bookings.CreateBooking(ctx, input, origin)
	return err
}

func (s *seeder) generatePastMeetings() []sampleMeeting {
	var meetings []sampleMeeting
	for dayOffset := -historyDayCount; dayOffset < 0; dayOffset++ {
		if isWeekend(s.today.AddDays(dayOffset)) {
			continue
		}
		for _, room := range sampleRooms[:1+s.random.IntN(len(sampleRooms))] {
			slot := pickItem(s.random, booking.GenerateSlots(room.SlotMinutes))
			meetings = append(meetings, sampleMeeting{
				title:         pickItem(s.random, pastMeetingTitles),
				roomName:      room.Name,
				organizerName: pickItem(s.random, colleagues).DisplayName,
				dayOffset:     dayOffset,
				startMin:      slot.StartMin,
				endMin:        slot.EndMin,
			})
		}
	}
	return meetings
}
