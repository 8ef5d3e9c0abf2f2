import com.google.gson.Gson
import com.google.gson.JsonElement
import com.google.gson.JsonParser
import org.junit.Assert.assertEquals
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import org.junit.runner.RunWith
import org.junit.runners.Parameterized
import shiftplanner.wear.core.ClockAction
import shiftplanner.wear.core.WatchScreen
import shiftplanner.wear.core.WatchState
import shiftplanner.wear.core.WatchStore
import shiftplanner.wear.core.createScreen
import java.io.File

/** Either [snapshot], the name of a received fixture, or the other three, which describe a tap. */
class Event(val snapshot: String?, val id: String, val action: ClockAction, val tappedAt: Long)

class Scenario(
  val name: String,
  val events: List<Event>,
  val now: Long,
  val expectedCommands: List<JsonElement>,
  val expectedScreen: WatchScreen,
) {
  override fun toString() = name
}

private fun readFixture(path: String) = File("watch/fixtures/$path.json").readText()

@RunWith(Parameterized::class)
class ScenarioTest(private val scenario: Scenario) {
  @get:Rule val directory = TemporaryFolder()

  @Test
  fun showsTheExpectedScreen() {
    assertEquals(scenario.expectedScreen, createScreen(replayEvents(), scenario.now))
  }

  @Test
  fun sendsTheExpectedCommands() {
    assertEquals(
      scenario.expectedCommands,
      replayEvents().pendingCommands.map {
        JsonParser.parseString(it.encodeJson())
      },
    )
  }

  /** Returns the state as a relaunched app reads it from disk. */
  private fun replayEvents(): WatchState {
    val store = WatchStore(File(directory.root, "state.json"))
    for (event in scenario.events) {
      if (event.snapshot == null) {
        store.updateState { it.recordTap(event.action, event.id, event.tappedAt) }
      } else {
        store.updateState { it.receiveSnapshot(readFixture("snapshots/${event.snapshot}")) }
      }
    }
    return store.loadState()
  }

  companion object {
    @JvmStatic
    @Parameterized.Parameters(name = "{0}")
    fun readScenarios(): Array<Scenario> = Gson().fromJson(readFixture("scenarios"), Array<Scenario>::class.java)
  }
}
