package system_test

import (
	"bytes"
	"fmt"
	"image/png"
	"net/http"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/test/harness"
)

const (
	writerCount      = 6
	batchesPerWriter = 10
	batchesPerFault  = 4
)

// batch holds the acknowledged results of one writeBatch call.
type batch struct {
	visitor api.Visitor
	visit   api.Visit
	booking api.Booking
}

// writeBatch checks a new visitor in, clocks every second one out and books a room on a free date.
func writeBatch(client *retryingClient, roomID string, index int) (written batch) {
	visitor := harness.BuildVisitorRequest("Meera Iyer", fmt.Sprintf("+44 7700 900%03d", index))
	visitor.IDPhotoPath = new(client.uploadImage())
	client.sendJSON(http.MethodPost, "/visitors", visitor, &written.visitor)

	client.sendJSON(http.MethodPost, "/visits", api.CreateVisitRequest{
		VisitorID:     written.visitor.ID,
		Purpose:       "Meeting",
		HostID:        written.visitor.CreatedBy,
		Department:    "Operations",
		PartySize:     1,
		SignaturePath: client.uploadImage(),
	}, &written.visit)
	if index%2 == 0 {
		edit := api.EditClockOutRequest{ClockOut: written.visit.ClockIn.Add(time.Microsecond)}
		client.sendJSON(http.MethodPatch, "/visits/"+written.visit.ID+"/clock-out", edit, &written.visit)
	}

	booking := harness.BuildBookingRequest(roomID, 600, 660)
	booking.Date = time.Now().AddDate(0, 0, 2+2*index).Format(time.DateOnly)
	client.sendJSON(http.MethodPost, "/bookings", booking, &written.booking)
	return written
}

// startWriters returns a channel of the batches of concurrent writers. It is closed after the last one.
func startWriters(t *testing.T, client *retryingClient) <-chan batch {
	room := client.getClient().CreateRoom("Boardroom", 8, 60)
	// Without a buffer, the writers cannot finish ahead of the faults.
	batches := make(chan batch)
	var writers sync.WaitGroup
	for _, indexes := range lo.Chunk(lo.Range(writerCount*batchesPerWriter), batchesPerWriter) {
		writers.Go(func() {
			for _, index := range indexes {
				batches <- writeBatch(client, room.ID, index)
			}
		})
	}
	go func() {
		writers.Wait()
		close(batches)
	}()
	t.Cleanup(func() { lo.ChannelToSlice(batches) })
	return batches
}

func assertStoredExactlyOnce(t *testing.T, office installation, batches []batch) {
	t.Helper()
	var expected []string
	for _, written := range batches {
		expected = append(expected,
			"visitor "+written.visitor.ID,
			"visit "+written.visit.ID+" "+string(written.visit.Status),
			"booking "+written.booking.ID,
		)
		if written.visit.ClockOutEdited {
			expected = append(expected, "edit "+written.visit.ID)
		}
	}
	assert.ElementsMatch(t, expected, harness.QueryStrings(t, harness.ConnectDatabase(t, office.database), `
		SELECT 'visitor ' || id FROM visitors
		UNION ALL SELECT 'visit ' || id || ' ' || status FROM visits
		UNION ALL SELECT 'booking ' || id FROM bookings
		UNION ALL SELECT 'edit ' || visit_id FROM clock_out_edits`))
}

func requireCompleteImages(t *testing.T, hr harness.Client, batches []batch) {
	t.Helper()
	for _, written := range batches {
		for _, path := range []string{lo.FromPtr(written.visitor.IDPhotoPath), written.visit.SignaturePath} {
			_, err := png.Decode(bytes.NewReader(hr.Get("/files/" + path).Body))
			require.NoError(t, err, path)
		}
	}
}

func TestFaults_AcknowledgedWritesSurviveKillsAndDisconnections(t *testing.T) {
	office := installOffice(t)
	server := office.startServer()
	client := newRetryingClient(server.signInHR())
	terminateConnections := func() { require.NoError(t, office.database.TerminateConnections(t.Context())) }
	killAndRestart := func() {
		require.EqualError(t, server.stopWithSignal(os.Kill), "signal: killed")
		server = office.startServer()
		client.setBaseURL(server.client.BaseURL)
	}
	faults := []func(){terminateConnections, killAndRestart}

	var batches []batch
	for written := range startWriters(t, client) {
		batches = append(batches, written)
		if len(batches)%batchesPerFault == 0 {
			faults[len(batches)/batchesPerFault%len(faults)]()
		}
	}

	assertStoredExactlyOnce(t, office, batches)
	requireCompleteImages(t, client.getClient(), batches)
	harness.AssertCountersMatchRecount(t, office.database)
	assertEventIsDelivered(t, client.getClient())
}
