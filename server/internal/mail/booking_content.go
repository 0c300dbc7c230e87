package mail

import (
	"fmt"
	"strings"
	"time"

	"github.com/samber/lo"
)

const (
	longDateLayout  = "Monday, 2 January 2006"
	shortDateLayout = "Mon 2 Jan"
)

type changeWording struct {
	label       string
	tone        tone
	intro       string
	seriesIntro string
}

var wordingsByKind = map[changeKind]changeWording{
	changeInvited:   {"Invitation", toneAccent, "The room is booked and you’re on the list.", "The room is booked on each date below and you’re on the list."},
	changeUpdated:   {"Updated", toneInfo, "This meeting has changed. Here are the current details.", "The meetings below have changed."},
	changeCancelled: {"Cancelled", toneError, "The meeting on this date won’t take place.", "The meetings on the dates below won’t take place."},
	changeRemoved:   {"Invitation withdrawn", toneError, "You’re no longer on the list for this meeting.", "You’re no longer on the list for the dates below."},
}

// buildBookingContent describes changes of the same kind: one meeting, or several dates of a series.
func buildBookingContent(changes []change, location *time.Location) content {
	first := changes[0]
	wording := wordingsByKind[first.kind]
	firstDate := first.Date.ToTime()
	body := content{Tone: wording.tone, Badge: wording.label, Heading: first.Title, TimeZone: location.String()}
	if len(changes) == 1 {
		body.Subject = fmt.Sprintf("%s: %s, %s, %s", wording.label, first.Title, firstDate.Format(shortDateLayout), first.formatTimeRange())
		body.Intro = wording.intro
		body.Details = []detail{{"Date", firstDate.Format(longDateLayout)}, {"Time", first.formatTimeRange()}, {"Room", first.RoomName}}
	} else {
		body.Subject = fmt.Sprintf("%s: %s, %d dates from %s", wording.label, first.Title, len(changes), firstDate.Format(shortDateLayout))
		body.Intro = wording.seriesIntro + " Open the attachment to update your calendar."
		body.Rows = lo.Map(changes, func(change change, _ int) row {
			return row{Title: change.Date.ToTime().Format(longDateLayout), Subtitle: joinParts(change.formatTimeRange(), change.RoomName)}
		})
	}
	body.Details = append(body.Details,
		detail{"Organizer", first.organizer.DisplayName},
		detail{"Members", strings.Join(first.memberNames, ", ")},
		detail{"Guests", strings.Join(first.guestNames, ", ")},
		detail{"Agenda", first.agenda},
	)
	return body
}

func (e Event) formatTimeRange() string {
	return fmt.Sprintf("%02d:%02d–%02d:%02d", e.StartMin/60, e.StartMin%60, e.EndMin/60, e.EndMin%60)
}
