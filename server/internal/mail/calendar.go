package mail

import (
	"strings"

	ics "github.com/arran4/golang-ical"

	"foyer/server/internal/officetime"
)

// reminderTrigger is 10 minutes before the start.
const reminderTrigger = "-PT10M"

// lineBreakNormalizer removes carriage returns, which iCalendar text cannot hold.
var lineBreakNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// calendar is an iCalendar file.
type calendar struct {
	method     ics.Method
	text       string
	eventCount int
}

// buildCalendar returns one event per change. Its ORGANIZER is senderAddress, because calendars do
// not add an invitation that the recipient organizes.
func buildCalendar(changes []change, senderAddress string, clock officetime.Clock) *calendar {
	method := selectMethod(changes)
	file := ics.NewCalendar()
	file.SetProductId("-//Foyer//Foyer//EN")
	file.SetMethod(method)
	for _, change := range changes {
		event := buildEvent(change, clock)
		event.SetOrganizer(senderAddress, ics.WithCN("Foyer"))
		if method != ics.MethodPublish {
			event.AddAttendee(change.Email, ics.ParticipationRoleReqParticipant, ics.WithRSVP(false))
		}
		file.AddVEvent(event)
	}
	return &calendar{method: method, text: file.Serialize(ics.WithNewLineWindows), eventCount: len(changes)}
}

func selectMethod(changes []change) ics.Method {
	switch {
	case changes[0].Cancelled:
		return ics.MethodCancel
	case len(changes) > 1:
		// A REQUEST holds one UID, and each date of a series has its own. PUBLISH allows no ATTENDEE.
		return ics.MethodPublish
	default:
		return ics.MethodRequest
	}
}

func buildEvent(change change, clock officetime.Clock) *ics.VEvent {
	event := ics.NewEvent(change.BookingID)
	event.SetSequence(change.Sequence)
	event.SetDtStampTime(clock.Now())
	event.SetStartAt(clock.GetInstant(change.Date, change.StartMin))
	event.SetEndAt(clock.GetInstant(change.Date, change.EndMin))
	event.SetSummary(collapseWhitespace(change.Title))
	event.SetLocation(collapseWhitespace(change.RoomName))
	description := "Organized by " + change.organizer.DisplayName + "\n\n" + change.agenda
	event.SetDescription(lineBreakNormalizer.Replace(strings.TrimSpace(description)))
	if change.isPrivate {
		event.SetClass(ics.ClassificationPrivate)
	}
	if change.Cancelled {
		event.SetStatus(ics.ObjectStatusCancelled)
		return event
	}
	event.SetStatus(ics.ObjectStatusConfirmed)
	reminder := event.AddAlarm()
	reminder.SetAction(ics.ActionDisplay)
	reminder.SetTrigger(reminderTrigger)
	reminder.SetDescription("Reminder")
	return event
}
